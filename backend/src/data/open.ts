import type { Settings } from '../settings';
import type { Driver } from './driver';
import { migrate } from './migrate';
import { openPostgres } from './postgres';

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Driver> {
  // Imported on demand, so that a node on PostgreSQL never loads the embedded database.
  const driver = DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : await (await import('./embedded')).openEmbedded(DATA_DIR);
  await migrate(driver).catch(async (error: unknown) => {
    await driver.close();
    throw error;
  });
  return driver;
}
