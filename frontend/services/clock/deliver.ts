import { ApiError, toApiError } from '../api/api-error';
import { pause } from '../pause';

export const ASK_AGAIN_MS = 2000;

export interface Delivery<Result> {
  hasNetwork: boolean;
  send(): Promise<Result>;
  /** Asks the server what stands now. Null if the punch is not there. */
  lookUp(): Promise<Result | null>;
  onUnanswered(): void;
}

/** With a 503, the database may have gone away in the middle of its commit. */
const leavesDoubt = (error: unknown): boolean => [0, 503].includes(toApiError(error).status);

async function askUntilAnswered<Result>(ask: () => Promise<Result>): Promise<Result> {
  for (;;) {
    try {
      return await ask();
    } catch (error) {
      if (!toApiError(error).isPassing) throw error;
      await pause(ASK_AGAIN_MS);
    }
  }
}

export function requireNetwork(hasNetwork: boolean): void {
  if (!hasNetwork) throw new ApiError({ status: 0, code: 'clock_offline' });
}

/**
 * Sends a punch once, and finds out what became of it if the answer is lost.
 * It is never sent again, because the server would stamp it with a time at which nobody tapped.
 */
export async function deliver<Result>({
  hasNetwork,
  send,
  lookUp,
  onUnanswered,
}: Delivery<Result>): Promise<Result> {
  requireNetwork(hasNetwork);
  try {
    return await send();
  } catch (error) {
    if (!leavesDoubt(error)) throw error;
  }
  onUnanswered();
  const recorded = await askUntilAnswered(lookUp);
  if (recorded === null) throw new ApiError({ status: 0, code: 'not_recorded' });
  return recorded;
}
