import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { DOOR, hire } from '../../backend/test/support/people';

const STAFF = 4;
const OPENING_QUANTITY = 100_000;
const MAX_WRITES_EACH = 20_000;

/** People who clock in, use one unit of the same item and clock out, over and over, noting what the server acknowledged. */
export async function prepareRush(node) {
  const owner = await node.firstBusiness();
  const item = await owner.call('POST /inventory/items', {
    body: { name: 'Beer', quantity: OPENING_QUANTITY },
  });
  const workers = [];
  while (workers.length < STAFF)
    workers.push({ person: await hire(node.url, owner), id: randomUUID(), answers: [] });

  const punch = (direction) => [
    'POST /timeentries/clock',
    { direction, ...DOOR, accuracy: 5, fixTime: new Date() },
  ];
  const use = () => ['POST /inventory/movements', { itemId: item.id, kind: 'use', amount: 1 }];
  const answersTo = (step) =>
    workers.flatMap(({ answers }) => answers.filter((_, index) => index % 3 === step));

  /** Answers `saved`, or why not. A write that fails keeps its id and is sent again, as in the app. */
  async function write(node, worker) {
    const [endpoint, body] = [punch('in'), use(), punch('out')][worker.answers.length % 3];
    const answer = await node
      .as(worker.person)
      .attempt(endpoint, { body: { ...body, id: worker.id } })
      .catch(() => ({ error: { code: 'no_answer' } }));
    if (answer.error) return answer.error.code;
    worker.answers.push(answer.body);
    worker.id = randomUUID();
    return 'saved';
  }

  async function writeUntilFailure(node, worker) {
    let outcome = 'saved';
    while (outcome === 'saved' && worker.answers.length < MAX_WRITES_EACH)
      outcome = await write(node, worker);
    return outcome;
  }

  const acknowledged = () => workers.reduce((sum, { answers }) => sum + answers.length, 0);

  return {
    owner,
    acknowledged,

    /** Lets the fault strike in the middle of the writes. Answers what stopped each person. */
    async interrupt(node, fault) {
      const before = acknowledged();
      const outcomes = Promise.all(workers.map((worker) => writeUntilFailure(node, worker)));
      await expect.poll(acknowledged).toBeGreaterThan(before + 3 * STAFF);
      await fault();
      return [...new Set(await outcomes)];
    },

    /** Sends again what got no answer. After that, every write must be there exactly once. */
    async verify(node) {
      for (const worker of workers) expect(await write(node, worker)).toBe('saved');
      const { quantity } = await node.as(owner).call('GET /inventory/items/:id', { params: item });
      expect(quantity).toBe(OPENING_QUANTITY - answersTo(1).length);

      const stampsOf = (entries) =>
        Object.fromEntries(entries.map(({ id, clockIn, clockOut }) => [id, `${clockIn} ${clockOut}`]));
      expect(stampsOf(await node.as(owner).call('GET /timeentries'))).toEqual(
        stampsOf([...answersTo(0), ...answersTo(2)]),
      );
    },
  };
}
