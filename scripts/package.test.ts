import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { foundBusiness } from '../backend/test/support/people';
import { createSite } from '../experiments/support/site';
import { sized } from '../experiments/support/size';
import manifest from '../package.json' with { type: 'json' };

const npm = async (...args) => (await promisify(execFile)('npm', args)).stdout;

const SOURCES = {
  async 'the tarball'(folder) {
    await npm('pack', '--pack-destination', folder);
    return join(folder, `${manifest.name}-${manifest.version}.tgz`);
  },
  'a git URL': () => `git+${pathToFileURL(process.cwd())}`,
};

async function installFrom(source) {
  const { folder } = createSite();
  await npm('install', '--prefix', folder, '--no-audit', await SOURCES[source](folder));
  return createSite({}, join(folder, 'node_modules/.bin', manifest.name));
}

test.each(sized({ quick: ['the tarball'], full: Object.keys(SOURCES) }))(
  'installed from %s, the command runs the whole product',
  async (source) => {
    const site = await installFrom(source);
    expect(await site.run('--version')).toEqual({ code: 0, output: manifest.version });
    expect((await site.run('--help')).output).toMatch(/access-code.*reset-link.*backup.*restore.*DATA_DIR/s);
    expect(await site.launch([], { PORT: 'eighty' }).ended).toEqual({
      code: 1,
      output: expect.stringMatching(/^A setting is wrong.*PORT$/s),
    });

    const node = await site.serve();
    const page = await (await fetch(`${node.url}/inventory`)).text();
    const script = await fetch(new URL(/<script[^>]* src="([^"]+)"/.exec(page)[1], node.url));
    expect(script.headers.get('content-type')).toContain('javascript');
    expect((await fetch(`${node.url}/api/docs/static/swagger-ui.css`)).status).toBe(200);
    await node.as().call('POST /demo');

    const offlineFiles = [
      ...(await (await fetch(`${node.url}/sw.js`)).text()).matchAll(/url:"([^"]+)"/g),
    ].map(([, file]) => file);
    expect(offlineFiles).toContainEqual(expect.stringMatching(/\.woff2$/));
    for (const file of offlineFiles)
      expect((await fetch(`${node.url}/${file}`, { method: 'HEAD' })).status, file).toBe(200);

    const owner = await foundBusiness(node.url, (await site.run('access-code')).output);
    expect((await site.run('backup', 'copy.gz')).code).toBe(0);
    const link = new URL((await site.run('reset-link', owner.email)).output);
    expect(link.origin).toBe(node.url);
    await node.as().call('POST /auth/reset-password', {
      body: { token: link.searchParams.get('token'), password: 'a new password' },
    });
    expect((await owner.attempt('GET /me')).status).toBe(401);
    expect((await site.run('restore', 'copy.gz')).code).toBe(0);
    expect((await owner.attempt('GET /me')).status).toBe(200);

    expect((await node.stop()).code).toBe(0);
  },
);
