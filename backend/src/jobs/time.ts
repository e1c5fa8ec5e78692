import { eraseOldCoordinates } from '../services/time/erasure';
import { businessesWithOverdueEntries, flagOverdueEntries } from '../services/time/flags';
import { systemTransaction } from '../services/transactions';
import { forEachBusiness, type Job } from './job';

export const timeJobs: Job[] = [
  {
    name: 'flag forgotten clock-outs',
    schedule: '* * * * *',
    run: (server) => forEachBusiness(server, businessesWithOverdueEntries, flagOverdueEntries),
  },
  {
    name: 'erase old coordinates',
    schedule: '30 3 * * *',
    run: (server) => systemTransaction(server, eraseOldCoordinates),
  },
];
