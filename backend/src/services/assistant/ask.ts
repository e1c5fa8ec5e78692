import type { AssistantMessage } from '@shift/domain/api/assistant';
import { reachFrom, toOwnRequest, toOwnShift, type AssistantContext } from '@shift/domain/assistant/context';
import { daysBetween } from '@shift/domain/calendar';
import type { Language } from '@shift/domain/languages';
import { askModel } from '../../external/chat-model';
import { today } from '../date-range';
import { Refusal } from '../refusal';
import { listRequests } from '../roster/requests';
import { shiftsIn } from '../roster/shifts';
import type { Caller, Transact } from '../scope';
import { countAttempt } from '../throttle';
import { answerByRules } from './answers';
import { storeExchange } from './chat';
import { instructionsFor } from './instructions';

const MODEL_QUESTIONS = { attempts: 30, minutes: 10 };

async function contextOf(caller: Caller): Promise<AssistantContext> {
  const { member, business, now } = caller;
  const reach = reachFrom(today(caller));
  const shifts = await shiftsIn(caller, reach, member.id);
  const requests = await listRequests(caller, { ...reach, memberId: member.id });
  return {
    now,
    today: today(caller),
    timezone: business.timezone,
    shifts: shifts.map(toOwnShift),
    requests: requests.map(toOwnRequest).sort((one, other) => daysBetween(other.from, one.from)),
  };
}

/** Holds no transaction while a model writes. A question that gets no answer is not stored. */
export async function ask(
  transact: Transact,
  question: string,
  language: Language,
): Promise<AssistantMessage> {
  const { modelUrl, context } = await transact(async (caller) => {
    // Anyone can open a sample business, so it must not cost the operator's model any time.
    const url = caller.business.isDemo ? undefined : caller.server.settings.ASSISTANT_URL;
    if (url) await countAttempt(caller, { key: ['assistant', caller.member.id], ...MODEL_QUESTIONS });
    return { modelUrl: url, context: await contextOf(caller) };
  });
  const answer = modelUrl
    ? await askModel(modelUrl, instructionsFor(context, language), question).catch(() => {
        throw new Refusal(503, 'assistant_unavailable', 'Assistant unavailable, try later.');
      })
    : answerByRules(question, context, language);
  return transact((caller) => storeExchange(caller, question, answer));
}
