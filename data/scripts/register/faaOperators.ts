import type { RegisterRow } from '@spotting/core/register/registerPacker';
import { FAA_OPERATORS, REGIONAL_BRANDS } from '../../sources/register/faaOperators';

const REGIONAL_JET = /^(CRJ.|E1[347].|E45X|E75.)$/;

export interface FaaOperatorMatch {
  operator: Pick<RegisterRow, 'airlineId' | 'operatorName'>;
  /** Told by a model-compiled series of N-numbers, and not by the register's own word. */
  bySeries: boolean;
}

/** Who flies an aircraft. A series outranks the owner, since airlines lease to one another. */
export function faaOperatorOf(
  { registration, operator: owner = '' }: { registration: string; operator?: string },
  typeCode: string,
): FaaOperatorMatch | undefined {
  const owning = FAA_OPERATORS.find((one) => one.owner?.test(owner));
  const firm =
    FAA_OPERATORS.find((one) => one.series?.test(`${registration} ${typeCode}`)) ?? owning;
  if (!firm) return undefined;
  const { airlineId, operatorName } = firm;
  const brand = REGIONAL_JET.test(typeCode) && REGIONAL_BRANDS[airlineId ?? ''];
  return {
    operator: brand ? { operatorName: brand } : { airlineId, operatorName },
    bySeries: firm !== owning,
  };
}
