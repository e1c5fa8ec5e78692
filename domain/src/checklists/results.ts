import type { ChecklistItem, ChecklistRun, ItemAnswer, ItemResult } from '../api/checklists';

type Sheet = Pick<ChecklistRun, 'items' | 'results'>;

/** `unexplained` and `corrected` are temperatures out of range, without and with a corrective note. */
export type ItemState = 'open' | 'done' | 'unexplained' | 'corrected';

/** Both limits are inclusive. */
export function isOutOfRange({ minC, maxC }: ChecklistItem, valueC: number): boolean {
  return valueC < (minC ?? -Infinity) || valueC > (maxC ?? Infinity);
}

export function resultOf({ results }: Sheet, item: ChecklistItem): ItemResult | undefined {
  return results.find(({ itemId }) => itemId === item.id);
}

export function itemState(sheet: Sheet, item: ChecklistItem): ItemState {
  const result = resultOf(sheet, item);
  if (!result?.done) return 'open';
  if (result.valueC === null || !isOutOfRange(item, result.valueC)) return 'done';
  return result.correctiveNote ? 'corrected' : 'unexplained';
}

export function itemsIn(sheet: Sheet, state: ItemState): ChecklistItem[] {
  return sheet.items.filter((item) => itemState(sheet, item) === state);
}

export function isCompliant(sheet: Sheet): boolean {
  return itemsIn(sheet, 'unexplained').length === 0;
}

/** A check may stay open, so that nobody has to tick what they did not do. A temperature may not. */
export function obstacleToCompleting(sheet: Sheet): 'corrective_note_needed' | 'temperature_missing' | null {
  if (!isCompliant(sheet)) return 'corrective_note_needed';
  return itemsIn(sheet, 'open').some(({ type }) => type === 'temperature') ? 'temperature_missing' : null;
}

/** The results with the item's answer in place of any earlier one. */
export function withAnswer(
  sheet: Sheet,
  item: ChecklistItem,
  answer: ItemAnswer,
  author: Pick<ItemResult, 'answeredAt' | 'answeredBy'>,
): ItemResult[] {
  const valueC = item.type === 'temperature' ? (answer.valueC ?? null) : null;
  const result: ItemResult = {
    itemId: item.id,
    done: item.type === 'temperature' ? valueC !== null : (answer.done ?? false),
    valueC,
    correctiveNote: answer.correctiveNote?.trim() || null,
    ...author,
  };
  return [...sheet.results.filter(({ itemId }) => itemId !== item.id), result];
}
