import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTranslator } from '@shift/domain/i18n/translator';
import { LANGUAGES } from '@shift/domain/languages';
import { describe, expect, test } from 'vitest';

const SOURCE_FOLDERS = [
  'frontend/components',
  'frontend/contexts',
  'frontend/hooks',
  'frontend/services',
  'backend/src',
  'domain/src',
];
const PLURAL_FORMS = { pl: ['few', 'many', 'one', 'other'], ro: ['few', 'one', 'other'] };

const fileOf = (language) => JSON.parse(readFileSync(`frontend/locales/${language}.json`, 'utf8'));

/** Each key with its text, or with its plural forms. */
function flatten(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' || ('one' in value && 'other' in value)
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );
}

const placeholdersOf = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort().join();
const english = new Map(flatten(fileOf('en')));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flatten(fileOf(language));

  test('has the same keys as English', () => {
    expect(texts.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
  });

  test('has the plural forms that the language needs', () => {
    const needed = (PLURAL_FORMS[language] ?? ['one', 'other']).join();
    const formsOf = (text) => (typeof text === 'string' ? '' : Object.keys(text).sort().join());
    expect(
      texts.filter(([key, text]) => formsOf(text) !== (formsOf(english.get(key) ?? '') && needed)),
    ).toEqual([]);
  });

  test('has the same placeholders as English, and no empty text', () => {
    const differs = ([key, text]) => {
      const original = english.get(key) ?? '';
      if (typeof text === 'string') return !text || placeholdersOf(text) !== placeholdersOf(original);
      // A singular may spell its number out.
      const relevant = (form, one) => placeholdersOf(form === 'one' ? one.replace('%{count}', '') : one);
      return Object.entries(text).some(
        ([form, one]) => !one || relevant(form, one) !== relevant(form, original[form] ?? original.other),
      );
    };
    expect(texts.filter(differs)).toEqual([]);
  });
});

test('every key is used by the source', () => {
  const source = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => join(folder, file)),
  )
    .concat('frontend/app.config.ts')
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const templates = [...source.matchAll(/`(\w+\.(?:[\w.]|\$\{[^}]*\})+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );
  // The server and the forms name a refusal by its code alone.
  const isUsed = (key) =>
    source.includes(`'${key}'`) ||
    source.includes(`texts.${key}`) ||
    (/^(errors|problems)\./.test(key)
      ? source.includes(`'${key.split('.')[1]}'`)
      : templates.some((template) => template.test(key)));
  expect([...english.keys()].filter((key) => !isUsed(key))).toEqual([]);
});

test('Polish and Romanian choose their plural forms by the number', () => {
  const messages = { thing: { one: 'one', few: 'few', many: 'many', other: 'other' } };
  const formsFor = (language, counts) =>
    counts.map((count) => createTranslator(language, messages)('thing', { count }));
  expect(formsFor('pl', [1, 2, 5, 12, 22, 1.5])).toEqual(['one', 'few', 'many', 'many', 'few', 'other']);
  expect(formsFor('ro', [1, 0, 19, 20, 101])).toEqual(['one', 'few', 'few', 'other', 'few']);
});

test("a person's text that looks like a placeholder stays text", () => {
  const t = createTranslator('en', { line: '%{name}: %{amount}' });
  expect(t('line', { name: '%{amount} $&', amount: 2 })).toBe('%{amount} $&: 2');
});
