import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { LIMITS } from '@shift/domain/limits';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { queryPostgres } from '../backend/test/support/database';
import { DOOR } from '../backend/test/support/people';
import { createPostgresSite } from './support/site';
import { sized } from './support/size';

const MB = 1024 * 1024;
const AT_ONCE = sized({ quick: 10, full: 100 });
const HEAP_CAP = { NODE_OPTIONS: '--max-old-space-size=192' };
const MAX_RESIDENT_MB = 512;

const serve = async (settings) => (await createPostgresSite(settings)).serve();

const peakMb = ({ pid }) =>
  Math.round(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024);

async function workbookWith(sheet) {
  const parts = unzipSync(await writeExcelFile([['Name']]).toBuffer());
  return zipSync({
    ...parts,
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${sheet}</sheetData></worksheet>`),
  });
}

/** Sends the start of a call that claims to be longer. */
function beginCall(node, person, path, type, start, length) {
  const headers = {
    authorization: `Bearer ${person.tokens.accessToken}`,
    'content-type': type,
    'content-length': length,
  };
  const call = request(`${node.url}/api${path}`, { method: 'POST', headers, agent: false }).on(
    'error',
    () => {},
  );
  return new Promise((resolve) => call.write(start, () => resolve(call)));
}

test.runIf(process.platform === 'linux')(
  `input past each limit is refused, ${AT_ONCE} calls at once, under a memory cap`,
  async () => {
    const node = await serve(HEAP_CAP);
    const owner = await node.firstBusiness();
    const upload = (name, content) => () =>
      owner.attempt('POST /inventory/import', { file: { name, content } });
    const post = (endpoint, body) => () => owner.attempt(endpoint, { body });
    async function announceHugeBody() {
      const call = await beginCall(
        node,
        owner,
        '/inventory/items',
        'application/json',
        '{',
        LIMITS.bodyBytes + 1,
      );
      return { status: (await once(call, 'response'))[0].statusCode };
    }

    const cases = [
      ['body', 413, announceHugeBody],
      ['upload', 413, upload('items.csv', new Blob([Buffer.alloc(LIMITS.uploadBytes + 1, 'a')]))],
      ['unpacked spreadsheet', 413, upload('items.xlsx', await workbookWith(' '.repeat(200 * MB)))],
      [
        'far cell of a spreadsheet',
        413,
        upload('items.xlsx', await workbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')),
      ],
      ['rows', 413, upload('items.csv', new Blob([`Name\n${'a\n'.repeat(4 * MB)}`]))],
      ['columns', 413, upload('items.csv', new Blob([`Name${';a'.repeat(4 * MB)}\nFlour`]))],
      ['text', 400, post('POST /inventory/items', { name: 'a'.repeat(MB - 100) })],
      ['list', 400, post('POST /timeentries/confirm', { ids: Array(500_000).fill(0) })],
      ['wrong entries', 400, post('POST /shifts/add-many', { shifts: Array(30_000).fill({}) })],
      [
        'date range',
        422,
        () => owner.attempt('GET /reports/time', { query: { from: '1900-01-01', to: '2199-12-31' } }),
      ],
    ];
    for (const [limit, status, attempt] of cases) {
      const began = performance.now();
      const answers = await Promise.all(Array.from({ length: AT_ONCE }, attempt));
      console.log(
        `${limit}: ${Math.round((performance.now() - began) / AT_ONCE)} ms each, peak ${peakMb(node.child)} MB`,
      );
      expect.soft(new Set(answers.map((answer) => answer.status)), limit).toEqual(new Set([status]));
    }
    expect(peakMb(node.child)).toBeLessThan(MAX_RESIDENT_MB);
    expect(await owner.call('GET /inventory/items')).toEqual([]);
  },
);

test('uploads that break off give up their place in the queue', async () => {
  const node = await serve();
  const owner = await node.firstBusiness();
  const start = '--edge\r\nContent-Disposition: form-data; name="file"; filename="items.csv"\r\n\r\nName';
  const calls = [];
  for (let length = 1; length <= start.length; length += 4)
    calls.push(
      await beginCall(
        node,
        owner,
        '/inventory/import',
        'multipart/form-data; boundary=edge',
        start.slice(0, calls.length % 2 ? length : undefined),
        MB,
      ),
    );
  await owner.call('GET /me');
  for (const call of calls.reverse()) call.destroy();
  await owner.call('POST /inventory/import', { file: { name: 'items.csv', content: 'Name\nFlour\n' } });
  expect(await owner.call('GET /inventory/items')).toMatchObject([{ name: 'Flour' }]);
});

test('the rate limit goes by account, else by address, which only a trusted proxy may state', async () => {
  const site = await createPostgresSite({ CALLS_PER_MINUTE: '3' });
  async function statusesFrom(client, addresses) {
    const statuses = [];
    for (const address of addresses)
      statuses.push(
        (await client.attempt('GET /config', { headers: { 'x-forwarded-for': address } })).status,
      );
    return statuses;
  }
  const four = [11, 12, 13, 14].map((host) => `127.0.0.${host}`);

  expect(await statusesFrom((await site.serve()).as(), four)).toEqual([200, 200, 200, 429]);

  const proxied = await site.serve({ TRUSTED_PROXIES: '127.0.0.1' });
  expect(await statusesFrom(proxied.as(), four)).toEqual([200, 200, 200, 200]);
  const claimedThenReal = four.map((claimed) => `${claimed}, 127.0.0.20`);
  expect(await statusesFrom(proxied.as(), claimedThenReal)).toEqual([200, 200, 200, 429]);
  expect(await statusesFrom(await proxied.firstBusiness(), ['127.0.0.20', '127.0.0.21'])).toEqual([200, 429]);
});

test('answers and refusals carry the security headers', async () => {
  const node = await serve({ PUBLIC_URL: 'https://shifts.example.com' });
  for (const endpoint of ['GET /health', 'GET /me', 'GET /nothing', 'GET /docs']) {
    const { headers } = await node.as().attempt(endpoint);
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
    expect(headers.get('content-security-policy')).not.toMatch(/script-src|https?:|\*/);
    expect(headers.get('strict-transport-security')).toMatch(/^max-age/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }
});

test('the log holds no password, token, PIN or position, even of calls that fail in the database', async () => {
  const site = await createPostgresSite({ LOG_LEVEL: 'info' });
  const node = await site.serve();
  const owner = await node.firstBusiness();
  const { token } = await owner.call('POST /invites');
  for (const table of ['users', 'members', 'time_entries'])
    await queryPostgres(site.postgres.url, `alter table ${table} add check (false) not valid`);

  await fetch(`${node.url}/join?token=${token}`);
  for (const [endpoint, body] of [
    ['PUT /me/password', { currentPassword: owner.password, password: owner.password }],
    ['PUT /me/pin', { pin: '0070' }],
    ['POST /timeentries/clock', { direction: 'in', ...DOOR, accuracy: 5, fixTime: new Date() }],
  ])
    await owner.attempt(endpoint, { body });

  const { output } = await node.stop();
  expect(output.match(/violates check constraint/g)).toHaveLength(3);
  for (const secret of [
    owner.password,
    '$argon2',
    token,
    ...Object.values(owner.tokens),
    ...Object.values(DOOR),
  ])
    expect(output).not.toContain(String(secret));
  expect(output).not.toMatch(/\b0070\b/);
});
