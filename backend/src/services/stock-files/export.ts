import { createFormat } from '@shift/domain/i18n/format';
import { createStockWording } from '@shift/domain/inventory/wording';
import type { Language } from '@shift/domain/languages';
import { AREA_SEPARATOR } from '@shift/domain/stock-files/cells';
import { IMPORT_FIELDS } from '@shift/domain/stock-files/fields';
import type { ListedItem } from '@shift/domain/stock-files/listed-item';
import { csvDownload, euros, type Cell, type Download } from '../csv';
import { today } from '../date-range';
import type { Caller } from '../scope';
import { textsIn } from '../texts';
import { readCatalogue } from './catalogue';

const EXPORTED_FIELDS = IMPORT_FIELDS.filter((field) => field !== 'unitPriceCents');

/** `1.375` could be read as a thousand and more; `1.3750` cannot. */
function amountCell(value: number | null): Cell {
  return value !== null && /^[1-9]\d{0,2}\.\d{3}$/.test(String(value)) ? { value, decimals: 4 } : value;
}

export function unitNamesIn(language: Language): (unit: string) => string {
  const wording = createStockWording(textsIn(language), createFormat(language, 'UTC'));
  return (unit) => wording.unit(unit, 1);
}

export async function exportItems(
  caller: Caller,
  language: Language = caller.user.language,
): Promise<Download> {
  const unitName = unitNamesIn(language);
  const cellsOf = (item: ListedItem): Record<(typeof EXPORTED_FIELDS)[number], Cell> => ({
    ...item,
    quantity: amountCell(item.quantity),
    unit: unitName(item.unit),
    minQuantity: amountCell(item.minQuantity),
    targetQuantity: amountCell(item.targetQuantity),
    packSize: amountCell(item.packSize),
    packUnit: unitName(item.packUnit),
    packPriceCents: euros(item.packPriceCents),
    areas: item.areas.join(AREA_SEPARATOR),
  });
  const inUse = (await readCatalogue(caller)).items.filter((item) => !item.archived);
  return csvDownload(`inventory-${today(caller)}`, language, [
    EXPORTED_FIELDS.map((field) => textsIn(language)(`stockFiles.fields.${field}`)),
    ...inUse.map(cellsOf).map((cells) => EXPORTED_FIELDS.map((field) => cells[field])),
  ]);
}
