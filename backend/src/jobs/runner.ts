import { toInstant } from '@shift/domain/calendar';
import { Cron } from 'croner';
import { eq } from 'drizzle-orm';
import { jobRuns } from '../data/tables/accounts';
import { found } from '../services/refusal';
import type { Server } from '../services/scope';
import { systemTransaction } from '../services/transactions';
import { demoJobs } from './demo';
import { embeddedDatabaseJobs } from './embedded-database';
import { housekeepingJobs } from './housekeeping';
import { inventoryJobs } from './inventory';
import type { Job } from './job';
import { timeJobs } from './time';

const JOBS: Job[] = [...demoJobs, ...timeJobs, ...inventoryJobs, ...housekeepingJobs];
const NEVER = toInstant(0);
const TICK_MS = 20_000;

/** True on exactly one node for each time that the job falls due. */
function claim(server: Server, { name, schedule }: Job): Promise<boolean> {
  return systemTransaction(server, async ({ db, now }) => {
    await db.insert(jobRuns).values({ name, ranAt: NEVER }).onConflictDoNothing();
    const { ranAt } = found(await db.select().from(jobRuns).where(eq(jobRuns.name, name)).for('update'));
    const dueAt = new Cron(schedule, { utcOffset: 0 }).nextRun(new Date(ranAt));
    if (!dueAt || dueAt > new Date(now)) return false;
    await db.update(jobRuns).set({ ranAt: now }).where(eq(jobRuns.name, name));
    return true;
  });
}

export async function runDueJobs(
  server: Server,
  onError: (error: unknown) => void,
  jobs = JOBS,
): Promise<void> {
  for (const job of jobs) {
    try {
      if (await claim(server, job)) await job.run(server);
    } catch (error) {
      onError(error);
    }
  }
}

/** Runs what is due, now and from now on. The returned function stops that, after the running job. */
export function startJobs(server: Server, onError: (error: unknown) => void): () => Promise<void> {
  const jobs = server.settings.DATABASE_URL ? JOBS : [...JOBS, ...embeddedDatabaseJobs];
  let running: Promise<void> | undefined;
  const tick = (): void => {
    running ??= runDueJobs(server, onError, jobs).finally(() => (running = undefined));
  };
  const timer = setInterval(tick, TICK_MS);
  tick();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
