import { chromium, type Browser, type ViewportSize } from '@playwright/test';
import { startServer } from '../backend/test/support/server';
import { button } from '../e2e/support/locators';
import { A_WEDNESDAY_EVENING, visitorOf } from '../e2e/support/tour/visitor';
import { findChromium } from './chromium';

type World = Awaited<ReturnType<typeof startServer>>;
type Visitor = ReturnType<typeof visitorOf>;

const FOLDER = 'docs/screenshots';
const PHONE = { width: 375, height: 812 };
const DESKTOP = { width: 1280, height: 906 };
const WORKED_MS = 134 * 60_000;

async function openDemo(browser: Browser, world: World, viewport: ViewportSize): Promise<Visitor> {
  const page = await browser.newPage({ viewport, locale: 'en-GB', serviceWorkers: 'block' });
  await page.goto(world.url);
  const visitor = visitorOf(page, world, 'en');
  await visitor.enterDemo();
  return visitor;
}

async function photograph({ page }: Visitor, path?: string): Promise<Buffer> {
  await page.mouse.move(0, 0);
  return page.screenshot({ path });
}

async function phonePictures(visitor: Visitor, world: World): Promise<Buffer[]> {
  const { page, visit, press } = visitor;
  await visit(['/inventory']);
  const inventory = await photograph(visitor);
  await visit(['/shopping']);
  const shopping = await photograph(visitor);
  await visit(['/inventory/count/[areaId]', 'count.asExpected']);
  await button(page, '1').click();
  const count = await photograph(visitor);
  await press('common.next');

  await visit(['/', 'demo.viewAs.employee']);
  const home = await photograph(visitor);
  await press('clock.actions.in');
  world.clock.advance(WORKED_MS);
  await page.goto(`${world.url}/clock`, { waitUntil: 'networkidle' });
  await button(page, 'Clock out').waitFor();
  return [home, await photograph(visitor), inventory, count, shopping];
}

async function saveSideBySide(browser: Browser, pictures: Buffer[], path: string): Promise<void> {
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { display: flex; gap: 20px; width: max-content }
      img { border: 1px solid #bcc7d3; border-radius: 20px }
    </style>
    <main>${pictures.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}</main>`);
  await page.locator('main').screenshot({ path, omitBackground: true });
}

const world = await startServer();
const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-lcd-text'] });
try {
  world.clock.set(A_WEDNESDAY_EVENING);
  const desktop = await openDemo(browser, world, DESKTOP);
  await desktop.visit(['/']);
  await photograph(desktop, `${FOLDER}/desktop.png`);
  const pictures = await phonePictures(await openDemo(browser, world, PHONE), world);
  await saveSideBySide(browser, pictures, `${FOLDER}/phone.png`);
} finally {
  await browser.close();
  await world.stop();
}
