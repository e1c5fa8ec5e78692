import { Column, getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { JsonText } from './json-text';

// For hot paths and long lists. The driver and Drizzle spend longer on each column than `JSON.parse` does, so here
// the database writes a row as one value. An SQL field arrives as JSON has it, without its `mapWith`.

type Selection = Record<string, Column | SQL>;

/** What Drizzle would have made of the column. */
function asTheCodeSeesIt(field: Column | SQL): Column | SQL {
  const type = is(field, Column) ? field.getSQLType() : '';
  if (type.startsWith('timestamp'))
    return sql`to_char(${field} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return type.startsWith('numeric') ? sql`trim_scale(${field})` : field;
}

export function jsonRow<Fields extends Selection>(fields: Fields): SQL<SelectResultFields<Fields>> {
  const named = Object.entries(fields).map(
    ([key, field]) => sql`${asTheCodeSeesIt(field)} as ${sql.identifier(key)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) as fields)`;
}

/** An aggregate that brings all rows. */
export function jsonRows<Fields extends Selection>(
  fields: Fields,
  orderBy?: Column,
): SQL<SelectResultFields<Fields>[]> {
  return sql`coalesce(json_agg(${jsonRow(fields)} ${orderBy && sql`order by ${orderBy}`}), '[]')`;
}

export function wholeRow<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  return sql`${jsonRow(getTableColumns(table))}`;
}

/** For the side of an outer join that may find nothing. */
export function wholeRowOrNull<Table extends PgTable & { id: Column }>(
  table: Table,
): SQL<Table['$inferSelect'] | null> {
  return sql`case when ${table.id} is not null then ${wholeRow(table)} end`;
}

/** For what only passes through on its way into an answer, or is needed only later. */
export function unparsed<Value>(json: SQL<Value>): SQL<JsonText<Value>> {
  return sql`${json}::text`.mapWith((text: string) => new JsonText<Value>(text));
}
