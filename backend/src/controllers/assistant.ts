import { memberRoute, stagedRoute } from '../http/guards';
import type { Route } from '../http/route';
import { ask } from '../services/assistant/ask';
import { listMessages } from '../services/assistant/chat';

export const assistantRoutes: Route[] = [
  memberRoute('GET /assistant/messages', 'member', listMessages),
  stagedRoute('POST /assistant', 'member', ({ transact, user }, { body }) =>
    ask(transact, body.question, body.language ?? user.language),
  ),
];
