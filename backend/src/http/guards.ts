import type { EndpointName } from '@shift/domain/api/catalogue';
import { can, type Authority } from '@shift/domain/permissions';
import { enterAccount, sessionIdOf } from '../services/accounts/sessions';
import { chargeDemoQuota } from '../services/demo/quota';
import { notAllowed } from '../services/refusal';
import type { Account, Caller, Identify, Server, Transact } from '../services/scope';
import { identifiedTransaction, systemTransaction } from '../services/transactions';
import { route, type Call, type Handler, type MemberAccess, type Route, type RouteInput } from './route';
import { tenantCall } from './tenant-call';

export interface Visitor {
  server: Server;
  address: string;
}

export interface Stages extends Pick<Caller, 'server' | 'business' | 'member' | 'user'> {
  transact: Transact;
}

/** Open to anyone. The handler opens its own transactions. */
export function openRoute<Name extends EndpointName>(name: Name, handler: Handler<Visitor, Name>): Route {
  return route(name, 'anyone', async (call) => call.reply(await handler(call, call.input())));
}

/** For anyone who is signed in, with or without a business. The handler opens its own transactions. */
export function accountRoute<Name extends EndpointName>(
  name: Name,
  handler: Handler<Visitor & { account: Account }, Name>,
): Route {
  return route(name, 'account', async (call) => {
    const { server, address } = call;
    const sessionId = sessionIdOf(server, call.bearer);
    const account = await systemTransaction(server, (scope) => enterAccount(scope, sessionId));
    return call.reply(await handler({ server, address, account }, call.input()));
  });
}

function admits(access: MemberAccess, member: Authority): boolean {
  if (access === 'owner') return member.role === 'owner';
  return access === 'member' || [access].flat().some((permission) => can(member, permission));
}

type MemberCall = Pick<Call, 'server' | 'bearer' | 'edit'>;

/** Checks the token at once, and returns the check of the member, which needs a transaction. */
function memberCheck(call: MemberCall, access: MemberAccess): Identify<Caller> {
  const sessionId = sessionIdOf(call.server, call.bearer);
  return async (scope) => {
    const { user, member, business } = await enterAccount(scope, sessionId);
    if (!business || member?.status !== 'active' || !admits(access, member)) throw notAllowed();
    return { ...scope, business, member, user, edit: call.edit() };
  };
}

/** Each of them checks the member anew. */
function checkedTransactions(call: MemberCall, access: MemberAccess): Transact {
  const check = memberCheck(call, access);
  return (work) => identifiedTransaction(call.server, check, work);
}

/** The usual route: one transaction of the caller's business, carried out at most once. */
export function memberRoute<Name extends EndpointName>(
  name: Name,
  access: MemberAccess,
  handler: Handler<Caller, Name>,
): Route {
  return route(name, access, async (call) =>
    tenantCall(name, call, { identify: memberCheck(call, access), idOf: ({ member }) => member.id }, handler),
  );
}

/** For slow work, such as asking another server or reading a file, which must not hold a connection. */
export function stagedRoute<Name extends EndpointName>(
  name: Name,
  access: MemberAccess,
  handler: Handler<Stages, Name>,
): Route {
  return route(name, access, async (call) => {
    const transact = checkedTransactions(call, access);
    const { server, business, member, user } = await transact(async (caller) => {
      await chargeDemoQuota(caller, name, call.input());
      return caller;
    });
    return call.reply(await handler({ server, business, member, user, transact }, call.input()));
  });
}

/** For a long read in several short transactions. The first of them does the check that `stagedRoute` does ahead. */
export function batchedRoute<Name extends EndpointName & `GET ${string}`>(
  name: Name,
  access: MemberAccess,
  handler: Handler<Transact, Name>,
): Route {
  return route(name, access, async (call) => {
    const transact = checkedTransactions(call, access);
    let input: RouteInput<Name>;
    try {
      input = call.input();
    } catch (invalid) {
      // Only someone who may call hears what is wrong with their input.
      return transact(() => Promise.reject(invalid));
    }
    return call.reply(await handler(transact, input));
  });
}
