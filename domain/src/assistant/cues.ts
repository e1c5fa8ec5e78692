import { fold } from '../i18n/search';
import { LANGUAGES, type Language } from '../languages';
import type { SeriesMeaning, Vocabulary } from './vocabulary';
import { de } from './words/de';
import { en } from './words/en';
import { es } from './words/es';
import { fr } from './words/fr';
import { it } from './words/it';
import { pl } from './words/pl';
import { pt } from './words/pt';
import { ro } from './words/ro';
import { tr } from './words/tr';

export type Meaning = keyof Vocabulary['phrases'] | SeriesMeaning | 'number' | 'date';

/** Something that was recognised in a question. */
export interface Cue {
  meaning: Meaning;
  /** A number's value, or the step in a series, counted from 1. */
  value: number;
  text: string;
  /** The positions of its first and last word. */
  first: number;
  last: number;
}

interface Phrase extends Pick<Cue, 'meaning' | 'value'> {
  patterns: string[];
  /** Of the phrases that fit, the one with the most words wins, and then the one with the most letters. */
  weight: number;
}

/** 2027-01-15, 15.1.2027, 15/01, 17:30, or a plain word. */
const WORD = /\d{4}-\d\d-\d\d|\d+(?:[./:]\d+){1,2}|[a-z\d]+/g;
const TIME = /^\d+[.:]\d\d$/;
const DATE = /^\d+[-./]/;
/** 15, 15th or 1er, but neither 5pm nor 17h. */
const NUMBER = /^\d{1,2}(st|nd|rd|th|er|o|go|ten)?$/;

function phrasesIn(list: string, meaning: string, value = 0): Phrase[] {
  return list.split(',').map((phrase) => {
    const patterns = fold(phrase).trim().split(/\s+/);
    const weight = patterns.length * 100 + patterns.join('').replace(/\*/g, '').length;
    return { meaning: meaning as Meaning, value, patterns, weight };
  });
}

function compile({ phrases, series }: Vocabulary): Phrase[] {
  return [
    ...Object.entries(phrases).flatMap(([meaning, list]) => phrasesIn(list, meaning)),
    ...Object.entries(series).flatMap(([meaning, steps]) =>
      steps.split(';').flatMap((list, step) => phrasesIn(list, meaning, step + 1)),
    ),
  ].sort((one, other) => other.weight - one.weight);
}

const VOCABULARIES: Record<Language, Vocabulary> = { de, en, pt, es, tr, pl, ro, it, fr };
const PHRASES = new Map(LANGUAGES.map((language) => [language, compile(VOCABULARIES[language])]));

function fits(pattern: string, word: string | undefined): boolean {
  if (word === undefined) return false;
  if (pattern === '#') return NUMBER.test(word) || TIME.test(word);
  return pattern.endsWith('*') ? word.startsWith(pattern.slice(0, -1)) : word === pattern;
}

function cuesAt(words: string[], first: number, phrases: Phrase[]): Cue[] {
  const fitting = phrases.filter(({ patterns }) =>
    patterns.every((pattern, at) => fits(pattern, words[first + at])),
  );
  const best = fitting.filter(({ weight }) => weight === fitting[0]?.weight);
  const cue = (meaning: Meaning, value: number, length = 1): Cue => ({
    meaning,
    value,
    text: words.slice(first, first + length).join(' '),
    first,
    last: first + length - 1,
  });
  if (best.length > 0)
    return best.map(({ meaning, value, patterns }) => cue(meaning, value, patterns.length));

  const word = words[first] ?? '';
  if (NUMBER.test(word)) return [cue('number', parseInt(word, 10))];
  return DATE.test(word) ? [cue('date', 0)] : [];
}

function read(words: string[], language: Language): { cues: Cue[]; knownLetters: number } {
  const cues: Cue[] = [];
  let knownLetters = 0;
  for (let at = 0; at < words.length; at += 1) {
    const found = cuesAt(words, at, PHRASES.get(language) ?? []);
    cues.push(...found);
    knownLetters += found[0]?.text.length ?? 0;
    at = found[0]?.last ?? at;
  }
  return { cues, knownLetters };
}

/** Reads the question in the language that explains the most of it, since people do not always type in the app's. */
export function cuesIn(question: string, preferred: Language): Cue[] {
  const words = fold(question).match(WORD) ?? [];
  // A short word can belong to another language by chance.
  const tooFewLetters = words.join('').length / 3;
  return LANGUAGES.map((language) => read(words, language))
    .filter(({ knownLetters }) => knownLetters > tooFewLetters)
    .reduce(
      (best, reading) => (reading.knownLetters > best.knownLetters ? reading : best),
      read(words, preferred),
    ).cues;
}

export function having(cues: Cue[], ...meanings: Meaning[]): Cue[] {
  return cues.filter(({ meaning }) => meanings.includes(meaning));
}

export function mentions(cues: Cue[], ...meanings: Meaning[]): boolean {
  return having(cues, ...meanings).length > 0;
}
