import { expect, test } from 'vitest';
import { linkProblem } from './link-reach';

test.each([
  ['http://127.0.0.1:3000', 'unreachable'],
  ['https://localhost', 'unreachable'],
  ['http://0.0.0.0:3000', 'unreachable'],
  ['http://[::1]:3000', 'unreachable'],
  ['http://[::]:3000', 'unreachable'],
  ['http://192.168.1.20:3000', 'unencrypted'],
  ['https://localhost.example.com', null],
])('a link to %s has the problem: %s', (url, problem) => {
  expect(linkProblem(new URL(url))).toBe(problem);
});
