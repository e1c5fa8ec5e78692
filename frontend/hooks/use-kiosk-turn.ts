import { PIN_LENGTH } from '@shift/domain/clock/pin';
import type { ClockAction } from '@shift/domain/clock/state';
import { useState } from 'react';
import { toApiError, type ApiError } from '@/services/api/api-error';
import { client } from '@/services/client';
import type { Stamps } from '@/services/clock/receipt';
import { haptics } from '@/services/haptics';
import { punchAtKiosk } from './kiosk';
import { useAction } from './use-action';

export type Question = 'breakMinutes' | 'realEnd' | 'realEndThenIn';

export interface Receipt {
  action: ClockAction['type'];
  stamps: Stamps;
}

export interface KioskTurn {
  pin: string;
  isPending: boolean;
  isUnanswered: boolean;
  error: ApiError | null;
  question: Question | null;
  receipt: Receipt | null;
  type(change: (pin: string) => string): void;
  ask(question: Question | null): void;
  /** Takes the actions in turn, and stops at the first that is refused. */
  act(...actions: ClockAction[]): unknown;
}

function questionRaisedBy({ code }: ApiError, action: ClockAction): Question | null {
  if (code === 'clock_out_forgotten') return action.type === 'in' ? 'realEndThenIn' : 'realEnd';
  return code === 'break_running' && action.type === 'out' ? 'breakMinutes' : null;
}

/** One person's visit to the kiosk, from the first digit to the receipt. */
export function useKioskTurn(memberId: string): KioskTurn {
  const [pin, setPin] = useState('');
  const [isUnanswered, setUnanswered] = useState(false);
  const [question, ask] = useState<Question | null>(null);
  const [receipt, setReceipt] = useState<Receipt | null>(null);

  async function take(action: ClockAction): Promise<Receipt | null> {
    try {
      return {
        action: action.type,
        stamps: await punchAtKiosk({ memberId, pin }, action, () => setUnanswered(true)),
      };
    } catch (thrown) {
      client.cache.refreshAll();
      const raised = questionRaisedBy(toApiError(thrown), action);
      ask(raised);
      if (raised) return null;
      haptics.failure();
      setPin('');
      throw thrown;
    } finally {
      setUnanswered(false);
    }
  }

  const { run, isPending, error, reset } = useAction(
    async (...actions: ClockAction[]) => {
      ask(null);
      let last: Receipt | null = null;
      for (const action of actions) {
        last = await take(action);
        if (!last) return;
      }
      haptics.success();
      setReceipt(last);
    },
    { showsErrorInline: true },
  );

  const type: KioskTurn['type'] = (change) => {
    reset();
    setPin((typed) => change(typed).slice(0, PIN_LENGTH));
  };

  return { pin, isPending, isUnanswered, error, question, receipt, type, ask, act: run };
}
