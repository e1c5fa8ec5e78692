import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect } from '../fixtures';

export const A_WEDNESDAY_EVENING = '2027-01-20T18:00:00+01:00';

export const textsIn = (language) => JSON.parse(readFileSync(`frontend/locales/${language}.json`, 'utf8'));

/** What stands for the brackets of each route in the demo business. */
async function sampleIds(owner) {
  const first = async (endpoint, query) => (await owner.call(endpoint, { query }))[0].id;
  const area = await first('GET /inventory/areas');
  const template = await first('GET /checklists/templates');
  return {
    '/inventory/': (await owner.call('GET /inventory/items')).find(({ low }) => low).id,
    '/inventory/areas/': area,
    '/inventory/count/': area,
    '/shopping/orders/': await first('GET /orders'),
    '/time-entries/': await first('GET /timeentries', { from: '2027-01-11', to: '2027-01-17' }),
    '/checklists/templates/': template,
    '/checklists/runs/': `${randomUUID()}?templateId=${template}`,
    '/staff/': (await owner.call('GET /members')).find(({ name }) => name === 'Mira Sander').id,
  };
}

/** Uses the app in any language, by the keys of its texts. */
export function visitorOf(page, world, language) {
  const texts = textsIn(language);
  const unanswered = new Set();
  let ids = {};
  page.on('request', (request) => unanswered.add(request));
  page.on('requestfinished', (request) => unanswered.delete(request));
  page.on('requestfailed', (request) => unanswered.delete(request));

  async function settle() {
    await expect(async () => {
      await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle, { timeout: 500 })));
      expect(unanswered.size).toBe(0);
      expect(await page.locator('[role=main]:visible').count()).toBe(1);
      expect(await page.locator(`[aria-label="${texts.common.loading}"]:visible`).count()).toBe(0);
    }).toPass({ intervals: [50], timeout: 15_000 });
  }

  async function press(key) {
    const text = key.split('.').reduce((group, part) => group[part], texts);
    const name = new RegExp(
      text
        .replace(/[.?()+]/g, '\\$&')
        .replace(/%\{\w+\}/g, '.+')
        .replace(/\s/g, ' '),
    );
    await page.getByRole('button', { name }).or(page.getByRole('radio', { name })).first().click();
    await settle();
  }

  return {
    page,
    language,
    press,
    async visit([route, ...keys]) {
      const address = route.replace(/^(.*)\[\w+\]/, (_, folder) => folder + ids[folder]);
      await settle();
      await page.keyboard.press('Escape');
      // As the browser's back and forward buttons do, which spares each stop a start of the app.
      await page.evaluate((to) => {
        history.pushState(null, '', to);
        dispatchEvent(new PopStateEvent('popstate'));
      }, address);
      await settle();
      expect(new URL(page.url()).pathname).toBe(address.split('?')[0]);
      for (const key of keys) await press(key);
    },
    async enterDemo() {
      await this.visit(['/welcome']);
      const [answer] = await Promise.all([page.waitForResponse('**/api/demo'), press('entrance.tryDemo')]);
      await expect(page.getByText(texts.demo.bar)).toBeVisible();
      ids = await sampleIds(world.clientFor(await answer.json()));
    },
  };
}
