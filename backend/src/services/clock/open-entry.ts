import {
  clockStateOf,
  obstacleTo,
  type ClockAction,
  type Obstacle,
  type OpenEntry,
} from '@shift/domain/clock/state';
import { and, eq, type Placeholder, type SQL } from 'drizzle-orm';
import { timeEntries, type TimeEntryRow } from '../../data/tables/time-entries';
import { found, Refusal } from '../refusal';
import type { Tenant } from '../scope';
import { isOpen } from '../time/filters';
import { lockEntries } from '../time/history';

const MESSAGES: Record<Obstacle, string> = {
  already_clocked_in: 'The member is clocked in already.',
  not_clocked_in: 'The member is not clocked in.',
  clock_out_forgotten: 'The last entry was left open. State its real end first.',
  break_running: 'A break is running. End it, or state the break minutes.',
  no_break_running: 'No break is running.',
};

export function isOpenEntryOf(memberId: string | Placeholder): SQL | undefined {
  return and(eq(timeEntries.memberId, memberId), isOpen);
}

export function requireNoObstacle({ now }: Tenant, action: ClockAction, open: OpenEntry | undefined): void {
  const obstacle = obstacleTo(action, clockStateOf(open, now));
  if (obstacle) throw new Refusal(409, obstacle, MESSAGES[obstacle]);
}

/** The member's open entry, if the action can be taken on it. */
export async function lockOpenEntry(
  tenant: Tenant,
  memberId: string,
  action: ClockAction,
): Promise<TimeEntryRow> {
  const open = await lockEntries(tenant, isOpenEntryOf(memberId));
  requireNoObstacle(tenant, action, open[0]);
  return found(open);
}
