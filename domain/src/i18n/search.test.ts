import { expect, it } from 'vitest';
import { byName } from './search';

it('sorts as a German dictionary does', () => {
  const names = ['Zucker', 'Öl', 'Äpfel', 'Butter'].map((name) => ({ name }));
  expect(names.sort(byName('de')).map(({ name }) => name)).toEqual(['Äpfel', 'Butter', 'Öl', 'Zucker']);
});
