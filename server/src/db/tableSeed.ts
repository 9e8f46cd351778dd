import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Seed } from './seeding';

/** Adds and updates rows. A row that has left the source stays, as users' data may name it. */
export function tableSeed<Table extends PgTable>(
  table: Table,
  key: PgColumn,
  rows: () => readonly Table['$inferInsert'][],
): Seed {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    inJson: `"${field}" ${column.getSQLType()}`,
    name: `"${toSnakeCase(field)}"`,
  }));
  const list = (part: (column: (typeof columns)[number]) => string) =>
    sql.raw(columns.map(part).join(', '));

  return {
    name: getTableName(table),
    content: rows,
    // One JSON parameter is far quicker than binding tens of thousands of values.
    async write(db) {
      await db.execute(sql`
        insert into ${table} (${list(({ name }) => name)})
        select * from json_to_recordset(${JSON.stringify(rows())}::text::json)
          as seed(${list(({ inJson }) => inJson)})
        on conflict (${sql.identifier(toSnakeCase(key.name))})
          do update set ${list(({ name }) => `${name} = excluded.${name}`)}`);
    },
  };
}
