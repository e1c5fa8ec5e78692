import { lt } from 'drizzle-orm';
import { items } from '../data/tables/items';
import { countedParts } from '../data/tables/movements';
import { mayNeedWarning, warnAhead } from '../services/inventory/early-warnings';
import { abandonedBefore, closeAbandonedStocktake } from '../services/inventory/stocktake';
import type { Scope } from '../services/scope';
import { forEachBusiness, type Job } from './job';

const withForecasts = async ({ db, now }: Scope): Promise<{ businessId: string }[]> =>
  db.selectDistinct({ businessId: items.businessId }).from(items).where(mayNeedWarning(now));

const withOldParts = async ({ db, now }: Scope): Promise<{ businessId: string }[]> =>
  db
    .selectDistinct({ businessId: countedParts.businessId })
    .from(countedParts)
    .where(lt(countedParts.countedAt, abandonedBefore(now)));

export const inventoryJobs: Job[] = [
  {
    name: 'close abandoned stocktakes',
    schedule: '0 * * * *',
    run: (server) => forEachBusiness(server, withOldParts, closeAbandonedStocktake),
  },
  {
    name: 'warn of stock that will not last',
    schedule: '0 * * * *',
    run: (server) => forEachBusiness(server, withForecasts, warnAhead),
  },
];
