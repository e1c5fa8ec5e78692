import { expect, test } from 'vitest';
import { byName } from './search';

test('sorts as a German dictionary does', () => {
  const names = ['Zucker', 'Öl', 'Äpfel', 'Butter'].map((name) => ({ name }));
  expect(names.sort(byName('de')).map(({ name }) => name)).toEqual(['Äpfel', 'Butter', 'Öl', 'Zucker']);
});
