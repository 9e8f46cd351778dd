import { sql, type SQL } from 'drizzle-orm';

/**
 * A text array for values that hold no line break, such as ids and JSON. One joined parameter is
 * several times quicker than an array literal, whose quotes both sides must escape.
 */
export const textArray = (values: readonly string[]): SQL =>
  sql`string_to_array(${values.join('\n')}, chr(10))`;

export const uuidArray = (ids: readonly string[]): SQL => sql`${textArray(ids)}::uuid[]`;
