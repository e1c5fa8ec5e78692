import { memberRoute, stagedRoute } from '../http/guards';
import { exportItems } from '../services/stock-files/export';
import { importItems } from '../services/stock-files/import';
import { sourceOfFile, sourceOfText } from '../services/stock-files/read-file';
import { stockUsageFile, stockValueFile } from '../services/stock-files/report-files';
import { stockUsage, stockValue } from '../services/stock-files/reports';

export const stockFileRoutes = [
  stagedRoute('POST /inventory/import', 'inventory', async ({ transact }, { file, body, query }) => {
    const source = await sourceOfFile(file.content, body);
    return transact((caller) => importItems(caller, source, { ...body, ...query }));
  }),
  memberRoute('POST /inventory/import/text', 'inventory', (caller, { body, query }) =>
    importItems(caller, sourceOfText(body.text), { ...body, ...query }),
  ),
  memberRoute('GET /inventory/export.csv', 'inventory', (caller, { query }) =>
    exportItems(caller, query.language),
  ),
  memberRoute('GET /reports/stock', 'inventory', (caller, { query }) => stockValue(caller, query.date)),
  memberRoute('GET /reports/stock.csv', 'inventory', (caller, { query }) => stockValueFile(caller, query)),
  memberRoute('GET /reports/usage', 'inventory', (caller, { query }) => stockUsage(caller, query)),
  memberRoute('GET /reports/usage.csv', 'inventory', (caller, { query }) => stockUsageFile(caller, query)),
];
