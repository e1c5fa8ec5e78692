import type { BodyOf } from '@shift/domain/api/catalogue';
import type { StaffRequest } from '@shift/domain/api/requests';
import {
  decidesFor,
  isAbsence,
  MAX_REQUEST_DAYS,
  mayDecide,
  mayWithdraw,
  requestProblem,
} from '@shift/domain/roster/request';
import { eq, sql } from 'drizzle-orm';
import { notifications } from '../../data/tables/notifications';
import { requests, sickNotes, type RequestRow } from '../../data/tables/requests';
import { announce } from '../announcements';
import { editStamp, editWins } from '../last-write';
import { notify } from '../notifications';
import { found, notAllowed, Refusal, requirePermission } from '../refusal';
import type { Caller } from '../scope';
import { requireActive } from './active-members';
import { announceRequest, lockRequest, presentRequest } from './requests';

type StatusChange = BodyOf<'PATCH /requests/:id'>;

function decision(
  { member, now }: Caller,
  { status, reply }: StatusChange,
): Pick<RequestRow, 'status' | 'reply' | 'decidedBy' | 'decidedAt'> {
  return status === 'pending'
    ? { status, reply: '', decidedBy: null, decidedAt: null }
    : { status, reply, decidedBy: member.id, decidedAt: now };
}

async function publish(caller: Caller, request: RequestRow, before?: RequestRow): Promise<StaffRequest> {
  const { id: requestId, memberId, status } = request;
  const except = caller.member.id;
  announceRequest(caller, request);
  if (isAbsence(request) !== (before !== undefined && isAbsence(before)))
    announce(caller, 'absence.changed', null);
  if (status === 'pending' && !before) {
    await notify(caller, { permission: 'requests', except }, { type: 'request_made', requestId, memberId });
  } else if (status === 'approved' || status === 'declined') {
    await notify(
      caller,
      { memberId, except },
      { type: 'request_decided', requestId, approved: status === 'approved' },
    );
  }
  return presentRequest(request);
}

/** A request for someone else, such as a sickness that was phoned in, needs no further approval. */
export async function makeRequest(
  caller: Caller,
  { memberId = caller.member.id, ...fields }: BodyOf<'POST /requests'>,
): Promise<StaffRequest> {
  const isOwn = memberId === caller.member.id;
  if (!isOwn) requirePermission(caller.member, 'requests');
  const problem = requestProblem(fields);
  if (problem) {
    const rule = `A request runs forwards, over at most ${MAX_REQUEST_DAYS} days. A half day has a single date.`;
    throw new Refusal(422, problem.code, rule).at(problem.field);
  }
  await requireActive(caller, [memberId]);

  const state = decision(caller, { status: isOwn ? 'pending' : 'approved', reply: '' });
  const row = { ...fields, ...state, memberId, createdAt: caller.now, ...editStamp(caller) };
  return publish(caller, found(await caller.db.insert(requests).values(row).returning()));
}

/** Nobody should book a holiday on an "approved" that has since been taken back. */
async function retractAnswer(caller: Caller, { id, memberId }: RequestRow): Promise<void> {
  const answer = JSON.stringify({ type: 'request_decided', requestId: id });
  await caller.db
    .delete(notifications)
    .where(
      sql`${notifications.recipientId} = ${memberId} and ${notifications.content} @> ${answer}::text::jsonb`,
    );
  announce(caller, 'notification.changed', null, { memberId });
}

async function store(
  caller: Caller,
  current: RequestRow,
  changes: Partial<RequestRow>,
): Promise<StaffRequest> {
  const edit = { ...changes, ...editStamp(caller, current) };
  await caller.db.update(requests).set(edit).where(eq(requests.id, current.id));
  return publish(caller, { ...current, ...edit }, current);
}

async function withdraw(caller: Caller, request: RequestRow): Promise<StaffRequest> {
  if (request.memberId !== caller.member.id) throw notAllowed();
  if (!mayWithdraw(caller.member, request)) {
    throw new Refusal(409, 'request_not_pending', 'Only a pending request can be withdrawn.');
  }
  await caller.db.delete(sickNotes).where(eq(sickNotes.id, request.id));
  return store(caller, request, { status: 'withdrawn', hasSickNote: false });
}

async function decide(caller: Caller, request: RequestRow, change: StatusChange): Promise<StaffRequest> {
  if (!decidesFor(caller.member, request.memberId)) throw notAllowed();
  if (!mayDecide(caller.member, request))
    throw new Refusal(409, 'request_withdrawn', 'That request was withdrawn.');
  if (!editWins(caller, request)) return presentRequest(request);
  if (request.decidedAt) await retractAnswer(caller, request);
  return store(caller, request, decision(caller, change));
}

export async function changeRequestStatus(
  caller: Caller,
  id: string,
  change: StatusChange,
): Promise<StaffRequest> {
  if (change.status === 'withdrawn') return withdraw(caller, await lockRequest(caller, id));
  requirePermission(caller.member, 'requests');
  return decide(caller, await lockRequest(caller, id), change);
}
