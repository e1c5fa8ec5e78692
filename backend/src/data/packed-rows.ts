import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Selection = Record<string, Column | SQL>;

/**
 * For long lists: an aggregate that brings all rows as one value, a JSON array for each field, because Drizzle
 * takes several times as long to map them one by one. An SQL field arrives as JSON has it, without `mapWith`.
 */
export function packedRows<Fields extends Selection>(fields: Fields): SQL<SelectResultFields<Fields>[]> {
  const entries = Object.entries(fields);
  const blankRow = Object.fromEntries<unknown>(entries.map(([key]) => [key, null]));

  function unpack(arrays: (unknown[] | null)[]): SelectResultFields<Fields>[] {
    const rows = arrays[0]?.map(() => ({ ...blankRow })) ?? [];
    entries.forEach(([key, field], fieldIndex) => {
      const column = is(field, Column) ? field : undefined;
      rows.forEach((row, rowIndex) => {
        const value = arrays[fieldIndex]?.[rowIndex];
        row[key] = column && value !== null ? column.mapFromDriverValue(value) : value;
      });
    });
    return rows as SelectResultFields<Fields>[];
  }

  const arrays = entries.map(([, field]) => sql`json_agg(${field})`);
  return sql`json_build_array(${sql.join(arrays, sql`, `)})`.mapWith(unpack);
}
