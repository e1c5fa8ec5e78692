import { batchedRoute, stagedRoute } from '../http/guards';
import { buildReport } from '../services/time/report';
import { daysFile, totalsFile } from '../services/time/report-files';

export const timeReportRoutes = [
  batchedRoute('GET /reports/time', 'time', (transact, { query }) => buildReport(transact, query)),
  stagedRoute('GET /reports/time.csv', 'time', async ({ transact, user }, { query }) =>
    daysFile(await buildReport(transact, query), query.language ?? user.language),
  ),
  stagedRoute('GET /reports/time-totals.csv', 'time', async ({ transact, user }, { query }) =>
    totalsFile(await buildReport(transact, query), query.language ?? user.language),
  ),
];
