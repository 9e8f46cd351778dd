import { formatCount } from '../utils/formatNumber';
import { STRINGS } from './strings';

type Strings = typeof STRINGS;
export type StringKey = keyof Strings;

interface Plural {
  one: string;
  other: string;
}

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type Values<Text> = Record<Placeholders<Text>, string | number>;

type Arguments<Text> = Text extends Plural
  ? [values: Values<Text['other']> & { count: number }]
  : [Placeholders<Text>] extends [never]
    ? []
    : [values: Values<Text>];

/** Fills in `{{name}}`. Numbers get thousands separators, and `count` picks a plural's form. */
export function t<Key extends StringKey>(key: Key, ...values: Arguments<Strings[Key]>): string;
export function t(key: StringKey, values?: Record<string, string | number>): string {
  const entry: string | Plural = STRINGS[key];
  const text = typeof entry === 'string' ? entry : entry[values?.count === 1 ? 'one' : 'other'];
  if (!values) return text;
  return text.replace(/{{(\w+)}}/g, (_, name: string) => {
    const value = values[name];
    return typeof value === 'number' ? formatCount(value) : (value ?? '');
  });
}
