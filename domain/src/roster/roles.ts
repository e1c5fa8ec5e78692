import { fold } from '../i18n/search';

const hashOf = (text: string): number =>
  [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65_521, 0);

/**
 * Gives each role a place in a palette. The place follows from the name, so it
 * is the same in every week and on every device. Only where two roles would share one does the later move on.
 */
export function assignRoleColors(labels: readonly string[], paletteSize: number): Map<string, number> {
  const places = new Map<string, number>();
  for (const role of [...new Set(labels.map(fold))].sort()) {
    const used = new Set(places.values());
    let place = hashOf(role) % paletteSize;
    while (used.size < paletteSize && used.has(place)) place = (place + 1) % paletteSize;
    places.set(role, place);
  }
  return new Map(labels.map((label) => [label, places.get(fold(label)) ?? 0]));
}

export function rolesOf(shifts: readonly { roleLabel: string }[]): string[] {
  return [...new Set(shifts.map(({ roleLabel }) => roleLabel))].filter(Boolean).sort();
}
