import { memoize } from '@spotting/core/text/memoize';
import { readFileSync } from 'node:fs';

export interface FaaRecord {
  registration: string;
  make: string;
  model: string;
  /** Its category, such as `glider`. */
  aircraftType?: string;
  engineType: string;
  yearManufactured?: number;
  /** The registered owner, despite the name. */
  operator?: string;
}

const RULE = /^(\w+)=(.+?)(?:<(\d{4}))?(?:>(\d{4}))?(@turbine)?$/;

/** Kinds of aircraft that share one designator, by the register's category. */
const CATEGORIES: Record<string, string> = {
  balloon: 'BALL',
  blimpOrDirigible: 'SHIP',
  gyroplane: 'GYRO',
  weightShiftControl: 'ULAC',
  poweredParachute: 'PARA',
};

function readRule(text: string) {
  const [, code, model, before, after, turbine] = RULE.exec(text) ?? [];
  if (!code) throw new Error(`"${text}" is not a rule.`);
  return {
    code,
    model: new RegExp(`^(?:${model})`),
    before: Number(before),
    after: Number(after),
    turbine,
  };
}

const sections = readFileSync(
  new URL('../../sources/register/faaTypes.txt', import.meta.url),
  'utf8',
)
  .replace(/^#.*$/gm, '')
  .split(/^make /m)
  .slice(1)
  .map((section) => {
    const [make = '', ...lines] = section.trim().split('\n');
    return { make: new RegExp(`^(?:${make})`), rules: lines.join(' ').split(/ +/).map(readRule) };
  });

const rulesOf = memoize((make) =>
  sections.flatMap((section) => (section.make.test(make) ? section.rules : [])),
);

/** The designator of an aircraft on the FAA register, where the rules name its model. */
export function faaTypeOf(record: FaaRecord): string | undefined {
  const { make, model, aircraftType = '', engineType, yearManufactured = NaN } = record;
  if (CATEGORIES[aircraftType]) return CATEGORIES[aircraftType];
  if (aircraftType === 'glider' && engineType === 'none') return 'GLID';
  const plainModel = model.replace(/[^A-Z0-9]/g, '');
  return rulesOf(make).find(
    (rule) =>
      rule.model.test(plainModel) &&
      (!rule.before || yearManufactured < rule.before) &&
      (!rule.after || yearManufactured > rule.after) &&
      (!rule.turbine || engineType.startsWith('turbo')),
  )?.code;
}
