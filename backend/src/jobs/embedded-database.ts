import { writeNightlyBackup } from '../services/backups/backups';
import type { Job } from './job';

const runSql =
  (statement: string): Job['run'] =>
  ({ driver }) =>
    driver.withConnection(({ exec }) => exec(statement));

/** What a PostgreSQL server and its operator would see to. */
export const embeddedDatabaseJobs: Job[] = [
  { name: 'checkpoint', schedule: '*/5 * * * *', run: runSql('checkpoint') },
  { name: 'vacuum', schedule: '7 * * * *', run: runSql('vacuum (analyze)') },
  {
    name: 'back up',
    // After the sample businesses have been wiped.
    schedule: '10 4 * * *',
    run: async (server) => server.settings.BACKUPS_KEPT > 0 && writeNightlyBackup(server),
  },
];
