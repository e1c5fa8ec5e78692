import type { StatedEnd } from '@shift/domain/api/clock';
import type { TimeEntry } from '@shift/domain/api/time-entries';
import { clockStateOf, type ClockAction, type ClockState } from '@shift/domain/clock/state';
import { useState } from 'react';
import { toApiError, type ApiError } from '@/services/api/api-error';
import { api, client, newId } from '@/services/client';
import { deliver, requireNetwork } from '@/services/clock/deliver';
import { demoFix } from '@/services/clock/demo-position';
import { receiptText } from '@/services/clock/receipt';
import { haptics } from '@/services/haptics';
import { takeFix } from '@/services/location';
import type { Fix, LocationFailure } from '@/services/location/fix';
import { toast } from '@/services/toast';
import { lookUpOwnPunch, openEntryIn, showEntry, useRecentEntries } from './clock';
import { useFormat } from './i18n';
import { useNow } from './now';
import { useMe } from './session';
import { useAction } from './use-action';
import { useIsAtRest } from './use-is-at-rest';
import type { ResourceState } from './use-resource';

export type PunchProblem = { failure: LocationFailure } | { error: ApiError; fix?: Fix };

/** The actions that need nothing typed. */
type Tap = Exclude<ClockAction['type'], 'settle'>;
type Progress = 'idle' | 'locating' | 'sending' | 'unanswered';

export interface Punching {
  entries: ResourceState<TimeEntry[]>;
  open: TimeEntry | undefined;
  state: ClockState;
  progress: Progress;
  /** False while the buttons have only just turned into their opposites, be it by a punch on another device. */
  isAtRest: boolean;
  /** What is on its way. */
  pending: Tap | null;
  problem: PunchProblem | null;
  /** A clock-out may bring the length of the breaks. */
  punch(action: Tap, breakMin?: number): Promise<unknown>;
  /** Throws its refusal, for the form to show. */
  settle(end: StatedEnd): Promise<void>;
}

const hasNetwork = (): boolean => client.connection.getState().hasNetwork;

/** The clock on one's own phone. */
export function usePunch(): Punching {
  const { business } = useMe();
  const format = useFormat();
  const entries = useRecentEntries();
  const open = openEntryIn(entries.data);
  const state = clockStateOf(open, useNow());
  const isAtRest = useIsAtRest(entries.data && state);
  const [progress, setProgress] = useState<Progress>('idle');
  const [pending, setPending] = useState<Tap | null>(null);
  const [problem, setProblem] = useState<(PunchProblem & { openId?: string }) | null>(null);

  // A punch from elsewhere, or one that arrived late, makes the message untrue.
  if (problem && problem.openId !== open?.id) setProblem(null);

  async function record(action: ClockAction['type'], send: () => Promise<TimeEntry>): Promise<void> {
    setProgress('sending');
    const stamps = await deliver({
      hasNetwork: hasNetwork(),
      send: () => send().then(showEntry),
      lookUp: () => lookUpOwnPunch(action, open?.id),
      onUnanswered: () => setProgress('unanswered'),
    }).finally(() => setProgress('idle'));
    haptics.success();
    toast.show(receiptText(action, stamps, format));
  }

  async function attempt(action: Tap, breakMin?: number): Promise<PunchProblem | void> {
    let fix: Fix | undefined;
    try {
      if (action === 'startBreak' || action === 'endBreak')
        return await record(action, () => api('POST /timeentries/break', { body: { id: newId(), action } }));

      requireNetwork(hasNetwork());
      setProgress('locating');
      const located = business.isDemo
        ? demoFix(business)
        : await takeFix().finally(() => setProgress('idle'));
      if ('failure' in located) return located;
      fix = located.fix;
      await record(action, () =>
        api('POST /timeentries/clock', {
          body: { id: newId(), direction: action, breakMin, ...located.fix },
        }),
      );
    } catch (thrown) {
      return { error: toApiError(thrown), fix };
    }
  }

  const { run: punch } = useAction(async (action: Tap, breakMin?: number) => {
    haptics.tap();
    setProblem(null);
    setPending(action);
    const met = await attempt(action, breakMin);
    setPending(null);
    if (!met) return;
    haptics.failure();
    if (!('error' in met) || met.error.status !== 409) return setProblem({ ...met, openId: open?.id });
    // The screen was behind, after a punch on another device. It catches up, and a toast says why.
    void entries.refetch();
    throw met.error;
  });

  const settle: Punching['settle'] = (end) =>
    record('settle', () => api('POST /timeentries/settle', { body: { ...end, id: newId() } }));

  return { entries, open, state, progress, isAtRest, pending, problem, punch, settle };
}
