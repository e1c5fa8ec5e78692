import type { DateRange } from '@shift/domain/calendar';
import type { PgTable } from 'drizzle-orm/pg-core';
import { getTableColumns, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from './driver';

/** For hot paths: builds a query once per connection, and lets the database keep its plan. */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}

/** Like `inArray`, but with one parameter however many ids there are. */
export const isAmong = (column: Column, ids: readonly string[] | Placeholder): SQL =>
  sql`${column} = any(${Array.isArray(ids) ? sql.param(ids) : ids}::uuid[])`;

/** For a prepared query whose filter by an id is optional. */
export const isGivenOrAny = (column: Column, placeholder: string): SQL =>
  sql`(${sql.placeholder(placeholder)}::uuid is null or ${column} = ${sql.placeholder(placeholder)})`;

/** Stands for a `DateRange` in a prepared query. */
export const GIVEN_RANGE = { from: sql.placeholder('from'), to: sql.placeholder('to') };
export type QueriedRange = DateRange | typeof GIVEN_RANGE;

/** Selects the objects of a JSON array as rows, by the keys that the columns have in the code. */
export function recordsFrom(json: string | Placeholder, columns: [key: string, column: Column][]): SQL {
  const fields = columns.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`);
  return sql`select * from json_to_recordset(${json}::text::json) as given (${sql.join(fields, sql`, `)})`;
}

/**
 * Inserts any number of rows as one JSON parameter, which is many times quicker than Drizzle's
 * `values` and has no parameter limit. A row that lacks a field gets the column's default.
 */
export async function insertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const given = new Set(rows.flatMap((row) => Object.keys(row)));
  const columns = Object.entries<Column>(getTableColumns(table)).filter(
    ([key, column]) => given.has(key) || column.defaultFn,
  );
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(
      columns.map(([key, column]) => [
        key,
        row[key] === undefined ? (column.defaultFn?.() ?? column.default) : row[key],
      ]),
    ),
  );
  const names = columns.map(([key, column]) =>
    sql.identifier(column.keyAsName ? toSnakeCase(key) : column.name),
  );
  await db.execute(
    sql`insert into ${table} (${sql.join(names, sql`, `)}) ${recordsFrom(JSON.stringify(records), columns)}`,
  );
}
