import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toUtf8 } from '../src/http/utf8';

test('answers are encoded as Node would, and a later one leaves an earlier one intact', () => {
  const property = fc.property(fc.array(fc.string({ unit: 'binary' })), (texts) => {
    const answers = texts.map((text) => JSON.stringify(text.slice(1)));
    expect(answers.map(toUtf8)).toEqual(answers.map((answer) => Buffer.from(answer)));
  });
  fc.assert(property, { seed: 1 });
});

test.each([-1, 0, 1])('an answer that passes the workspace by %d characters is whole', (excess) => {
  const answer = '€'.repeat(512 * 1024 + excess);
  expect(toUtf8(answer).equals(Buffer.from(answer))).toBe(true);
});
