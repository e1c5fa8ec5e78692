import { analyzeGrownTables, vacuumTables } from '../data/upkeep';
import { writeNightlyBackup } from '../services/backups/backups';
import type { Job } from './job';

/** What a PostgreSQL server and its operator would see to. */
export const embeddedDatabaseJobs: Job[] = [
  {
    name: 'checkpoint',
    schedule: '*/5 * * * *',
    run: ({ driver }) => driver.withConnection(({ exec }) => exec('checkpoint')),
  },
  { name: 'analyze', schedule: '* * * * *', run: ({ driver }) => driver.withConnection(analyzeGrownTables) },
  { name: 'vacuum', schedule: '7 * * * *', run: ({ driver }) => driver.withConnection(vacuumTables) },
  {
    name: 'back up',
    // After the sample businesses have been wiped.
    schedule: '10 4 * * *',
    run: async (server) => server.settings.BACKUPS_KEPT > 0 && writeNightlyBackup(server),
  },
];
