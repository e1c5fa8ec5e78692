import type { ImportOptions, ImportPreview, ItemValues, PlannedRow } from '@shift/domain/api/stock-files';
import { nameKey } from '@shift/domain/inventory/search';
import { isBlank } from '@shift/domain/stock-files/cells';
import { IMPORT_LIMITS } from '@shift/domain/stock-files/limits';
import { planImport, previewOf, type ImportPlan } from '@shift/domain/stock-files/plan';
import { createAreas } from '../inventory/areas';
import { changeItems, createItems, type ItemChange } from '../inventory/items';
import { requireRoom } from '../inventory/room';
import type { Caller } from '../scope';
import { lockShopping } from '../shopping/lines';
import { createSuppliers } from '../shopping/suppliers';
import { readCatalogue, type Catalogue, type Named } from './catalogue';
import type { Source } from './read-file';
import { emptyFile, oversizedFile, refusalOf } from './refusals';
import { vocabularyFor } from './vocabulary';

/** Looks ids up by name, after creating what is named for the first time. */
async function idsByName(
  names: string[],
  known: Named[],
  create: (fresh: { name: string }[]) => Promise<Named[]>,
): Promise<(name: string) => string> {
  const firstSpellings = new Map<string, string>();
  for (const name of new Set(names))
    if (!firstSpellings.has(nameKey(name))) firstSpellings.set(nameKey(name), name);
  for (const { name } of known) firstSpellings.delete(nameKey(name));
  const created = await create([...firstSpellings.values()].map((name) => ({ name })));
  const ids = new Map([...known, ...created].map(({ id, name }) => [nameKey(name), id]));
  return (name) => ids.get(nameKey(name)) ?? '';
}

async function carryOut(caller: Caller, rows: PlannedRow[], { suppliers, areas }: Catalogue): Promise<void> {
  const supplierId = await idsByName(
    rows.flatMap(({ values }) => values.supplier ?? []),
    suppliers,
    (fresh) => createSuppliers(caller, fresh),
  );
  const areaId = await idsByName(
    rows.flatMap(({ values }) => values.areas ?? []),
    areas,
    (fresh) => createAreas(caller, fresh),
  );
  const fieldsOf = ({ supplier, areas: areaNames, ...fields }: ItemValues): Omit<ItemChange, 'id'> => ({
    ...fields,
    ...(supplier && { supplierId: supplierId(supplier) }),
    ...(areaNames && { areaIds: areaNames.map(areaId) }),
  });

  const created = rows.filter(({ status }) => status === 'created');
  await createItems(
    caller,
    created.map(({ name, values }) => ({ ...fieldsOf(values), name })),
  );
  await changeItems(
    caller,
    rows.flatMap(({ status, itemId, values }) =>
      status === 'changed' && itemId ? [{ ...fieldsOf(values), id: itemId, archived: false }] : [],
    ),
  );
}

/** Cuts off the empty columns that spreadsheets append, and refuses early what is far beyond the limits. */
function withinLimits(rows: Source['rows']): Source['rows'] {
  const { columns, headerRows } = IMPORT_LIMITS;
  const filledRows = rows.filter((cells) => cells.some((cell) => cell !== ''));
  const isTooWide = filledRows.some((cells) => !cells.slice(columns).every(isBlank));
  if (isTooWide || filledRows.length > IMPORT_LIMITS.rows + headerRows) throw oversizedFile();
  return rows.map((cells) => cells.slice(0, columns));
}

function requireSound({ table, problems: [problem] }: ImportPlan): void {
  if (table.isGuessed) throw refusalOf({ code: 'import_no_name_column', row: table.header?.number ?? 1 });
  if (problem) throw refusalOf(problem);
}

export async function importItems(
  caller: Caller,
  { rows, ...source }: Source,
  { dryRun, ...options }: ImportOptions & { dryRun: boolean },
): Promise<ImportPreview> {
  const sheetRows = withinLimits(rows);
  // Imports take turns, so that a file that is sent twice at once finds its own items the second time.
  if (!dryRun) await lockShopping(caller);
  const catalogue = await readCatalogue(caller);
  const plan = planImport(sheetRows, catalogue.items, vocabularyFor(caller.user.language), options);
  if (plan.table.rows.length === 0 && !options.skipRows?.length) throw emptyFile();
  const preview = previewOf(plan);

  if (dryRun) await requireRoom(caller, 'items', preview.created);
  else {
    requireSound(plan);
    await carryOut(caller, plan.rows, catalogue);
  }
  return { ...preview, ...source };
}
