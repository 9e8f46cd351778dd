import type { RegisterRow } from '@spotting/core/register/registerPacker';
import { FAA_OPERATORS } from '../../sources/register/faaOperators';

/** An airline owns many regional jets that another flies for it. */
const FLOWN_BY_PARTNERS = /^(AAL|DAL|UAL|ASA) (CRJ.|E1[347].|E45X|E75.)$/;

type Operator = Pick<RegisterRow, 'airlineId' | 'operatorName'>;

/** The operator that the register itself names, as the aircraft's owner. */
export function owningOperator(owner: string, typeCode: string): Operator | undefined {
  const { airlineId, operatorName } = FAA_OPERATORS.find((one) => one.owner?.test(owner)) ?? {};
  if (FLOWN_BY_PARTNERS.test(`${airlineId} ${typeCode}`)) return undefined;
  return (airlineId ?? operatorName) ? { airlineId, operatorName } : undefined;
}

/** The operator whose model-compiled series of N-numbers the aircraft is in. */
export function seriesOperator(registration: string, typeCode: string): Operator | undefined {
  const found = FAA_OPERATORS.find(({ series }) => series?.test(`${registration} ${typeCode}`));
  return found && { airlineId: found.airlineId, operatorName: found.operatorName };
}
