import { stockOf } from '../../backend/test/support/stock';
import { expect } from './fixtures';
import { button } from './locators';

/** All that the browser stores for the app, as text. */
export const keptOn = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

export const comeBackTo = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** An owner's inventory with 9 of butter, once the browser has saved it. */
export async function openStock(world, open, options) {
  const owner = stockOf(await world.business());
  const butter = await owner.add({ quantity: 9 });
  await owner.addArea('Cellar');
  const page = await open(owner, '/inventory', options);
  await expect(button(page, 'Butter: 9')).toBeVisible();
  for (const saved of ['Butter', 'Cellar']) await expect.poll(() => keptOn(page)).toContain(saved);
  return { owner, butter, page };
}
