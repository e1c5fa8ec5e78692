import { SOCKET_CLOSE, type ServerMessage } from '@shift/domain/live-events';
import { can } from '@shift/domain/permissions';
import type { WebSocket } from 'ws';
import type { MemberRow } from '../data/tables/members';
import { enterAccount } from '../services/accounts/sessions';
import { EVERYTHING_CHANGED, LIVE_CHANNEL, type Announcement } from '../services/announcements';
import { notSignedIn, Refusal } from '../services/refusal';
import type { Account, Server } from '../services/scope';
import { systemTransaction } from '../services/transactions';

const MAX_SOCKETS_PER_ACCOUNT = 50;
const MAX_UNSENT_BYTES = 1024 * 1024;
const TRY_AGAIN_LATER = 1013;

interface Subscriber {
  socket: WebSocket;
  sessionId: string;
  member: MemberRow;
}

interface Channel {
  subscribers: Set<Subscriber>;
  /** Steps run in order, so that a lost permission takes effect before the next event goes out. */
  lastStep: Promise<void>;
}

export interface Hub {
  subscribe(socket: WebSocket, sessionId: string): Promise<void>;
}

export function send(socket: WebSocket, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

export function closeOnError(socket: WebSocket, error: unknown): void {
  socket.close(error instanceof Refusal ? SOCKET_CLOSE.notSignedIn : TRY_AGAIN_LATER);
}

function isFor(member: MemberRow, { type, id, audience }: Announcement): boolean {
  if (type === 'member.changed' && id === member.id) return true;
  if (member.status !== 'active') return false;
  return (
    !audience ||
    audience.memberId === member.id ||
    (!!audience.permission && can(member, audience.permission))
  );
}

/** Hands the events of every node to this node's sockets, each getting only what its member may see. */
export async function startHub(server: Server): Promise<Hub> {
  const channels = new Map<string, Channel>();
  const socketCounts = new Map<string, number>();

  async function accountBehind(sessionId: string): Promise<Account> {
    const account = await systemTransaction(server, (scope) => enterAccount(scope, sessionId));
    if (account.member?.status === 'inactive') throw notSignedIn();
    return account;
  }

  function countSocket(userId: string, change: 1 | -1): number {
    const count = (socketCounts.get(userId) ?? 0) + change;
    if (count === 0) socketCounts.delete(userId);
    else socketCounts.set(userId, count);
    return count;
  }

  async function recheck(channel: Channel, subscriber: Subscriber): Promise<void> {
    try {
      const { member } = await accountBehind(subscriber.sessionId);
      if (member?.id !== subscriber.member.id) throw notSignedIn();
      subscriber.member = member;
    } catch (error) {
      channel.subscribers.delete(subscriber);
      closeOnError(subscriber.socket, error);
    }
  }

  async function deliver(channel: Channel, announcement: Announcement): Promise<void> {
    const { type, id } = announcement;
    if (type === 'member.changed') {
      const concerned = [...channel.subscribers].filter(({ member }) => id === null || id === member.id);
      await Promise.all(concerned.map((subscriber) => recheck(channel, subscriber)));
    }
    for (const { socket, member } of channel.subscribers) {
      if (isFor(member, announcement)) send(socket, { type, id });
    }
  }

  function greet(channel: Channel, subscriber: Subscriber, type: 'ready' | 'resync'): void {
    channel.lastStep = channel.lastStep.then(async () => {
      await recheck(channel, subscriber);
      send(subscriber.socket, { type });
    });
  }

  function resyncAll(): void {
    for (const channel of channels.values()) {
      for (const subscriber of channel.subscribers) greet(channel, subscriber, 'resync');
    }
  }

  await server.driver.listen(LIVE_CHANNEL, {
    onMessage(payload) {
      if (payload === EVERYTHING_CHANGED) return resyncAll();
      for (const announcement of JSON.parse(payload) as Announcement[]) {
        const channel = channels.get(announcement.businessId);
        if (channel) channel.lastStep = channel.lastStep.then(() => deliver(channel, announcement));
      }
    },
    onGap: resyncAll,
  });

  return {
    async subscribe(socket, sessionId) {
      const { user, member } = await accountBehind(sessionId);
      if (socket.readyState !== socket.OPEN) return;
      socket.once('close', () => countSocket(user.id, -1));
      if (countSocket(user.id, 1) > MAX_SOCKETS_PER_ACCOUNT) return socket.close(SOCKET_CLOSE.tooMany);
      if (!member) return send(socket, { type: 'ready' });

      const channel = channels.get(member.businessId) ?? {
        subscribers: new Set<Subscriber>(),
        lastStep: Promise.resolve(),
      };
      const subscriber = { socket, sessionId, member };
      channel.subscribers.add(subscriber);
      channels.set(member.businessId, channel);
      socket.once('close', () => {
        channel.subscribers.delete(subscriber);
        if (channels.get(member.businessId)?.subscribers.size === 0) channels.delete(member.businessId);
      });
      // The member may have changed between being read and being subscribed.
      greet(channel, subscriber, 'ready');
    },
  };
}
