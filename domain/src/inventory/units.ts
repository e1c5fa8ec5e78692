import { nameKey } from './search';

/** Units that the app translates, under `units.<unit>`. Any other text is a unit too, and is shown as typed. */
export const UNITS = [
  'piece',
  'kg',
  'g',
  'l',
  'ml',
  'bottle',
  'can',
  'jar',
  'pack',
  'bag',
  'box',
  'case',
  'crate',
  'keg',
  'tray',
  'bunch',
  'roll',
  'portion',
] as const;
export type KnownUnit = (typeof UNITS)[number];

export const COMMON_UNITS = ['piece', 'kg', 'l', 'bottle', 'pack'] as const satisfies KnownUnit[];

/** The units that goods are bought in. */
export const PACK_UNITS = [
  'pack',
  'crate',
  'case',
  'box',
  'bag',
  'tray',
  'keg',
] as const satisfies KnownUnit[];

export function isKnownUnit(unit: string): unit is KnownUnit {
  return (UNITS as readonly string[]).includes(unit);
}

/** What one tap on − or + stands for. Nobody takes out a single gram. */
export function tapStepOf(unit: string): number {
  return unit === 'g' || unit === 'ml' ? 100 : 1;
}

export function packUnitOf(item: { packUnit: string }): string {
  return item.packUnit || 'pack';
}

/** The known unit that a typed word names, such as `bottle` for "Flaschen"; otherwise the word itself. */
export function unitFromText(text: string, wordsOf: (unit: KnownUnit) => readonly string[]): string {
  const typed = nameKey(text);
  return (
    UNITS.find((unit) => [unit, ...wordsOf(unit)].some((word) => nameKey(word) === typed)) ?? text.trim()
  );
}
