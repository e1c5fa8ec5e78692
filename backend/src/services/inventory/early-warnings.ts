import { addMs, DAY_MS, localTime, type Instant } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { FORECAST, outlooksAt } from '@shift/domain/inventory/forecast';
import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import { isAmong } from '../../data/queries';
import { items } from '../../data/tables/items';
import { notify } from '../notifications';
import type { Tenant } from '../scope';
import { findItems } from './item-views';

const WAKING_HOURS = { from: '08:00', until: '20:00' };

/** Items with a supplier and a forecast. Of a low one, managers have heard already. */
export const mayNeedWarning = (now: Instant): SQL | undefined =>
  and(
    eq(items.archived, false),
    eq(items.low, false),
    isNotNull(items.supplierId),
    isNotNull(items.runsOutAt),
    gt(items.countedAt, addMs(now, -FORECAST.staleDays * DAY_MS)),
  );

/** Tells managers what will not last until its supplier's next delivery, once per item and delivery. */
export async function warnAhead(tenant: Tenant): Promise<void> {
  const { db, now, business } = tenant;
  const time = localTime(now, business.timezone);
  if (time < WAKING_HOURS.from || time >= WAKING_HOURS.until) return;

  const outlookOf = outlooksAt(now, business.timezone);
  const short = (await findItems(tenant, mayNeedWarning(now))).flatMap((item) => {
    const outlook = outlookOf(item);
    return outlook?.runsOutFirst ? [{ ...outlook, itemId: item.id, itemName: item.name }] : [];
  });
  for (const [delivery, due] of groupBy(short, ({ nextDelivery }) => nextDelivery)) {
    const marked = await db
      .update(items)
      .set({ warnedFor: delivery })
      .where(
        and(
          isAmong(
            items.id,
            due.map(({ itemId }) => itemId),
          ),
          sql`${items.warnedFor} is distinct from ${delivery}`,
        ),
      )
      .returning({ id: items.id });
    const newsIds = new Set(marked.map(({ id }) => id));
    await notify(
      tenant,
      { permission: 'inventory' },
      ...due
        .filter(({ itemId }) => newsIds.has(itemId))
        .map(({ itemId, itemName, daysLeft }) => ({
          type: 'runs_out_soon' as const,
          itemId,
          itemName,
          daysLeft,
        })),
    );
  }
}
