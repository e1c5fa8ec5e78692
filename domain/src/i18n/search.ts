import type { Language } from '../languages';
import { LOCALES } from './locales';

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ı: 'i', ß: 'ss', ł: 'l', ø: 'o', đ: 'd', œ: 'oe', æ: 'ae' };

/** Text without case and accents, so that `cre` finds Crème and `isp` finds Ispanak. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ıßłøđœæ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Tests text that is already folded for every word of the query, in any order. */
export function createMatcher(query: string): (foldedText: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

/** Sorts as the language's dictionary does, and "Table 2" before "Table 10". */
export function createCollator(language: Language): (one: string, other: string) => number {
  return new Intl.Collator(LOCALES[language], { numeric: true }).compare;
}

export function byName(language: Language): (a: { name: string }, b: { name: string }) => number {
  const compare = createCollator(language);
  return (a, b) => compare(a.name, b.name);
}
