import websocket from '@fastify/websocket';
import { SOCKET_CLOSE, type ClientMessage } from '@shift/domain/live-events';
import type { FastifyInstance } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { sessionIdOf } from '../services/accounts/sessions';
import type { Server } from '../services/scope';
import { closeOnError, send, startHub, type Hub } from './hub';

const MAX_MESSAGE_BYTES = 4096;
const MAX_SOCKETS = 10_000;
const AUTH_TIMEOUT_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const MAX_MESSAGES_PER_HEARTBEAT = 100;

const clientMessage: z.ZodType<ClientMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);

function readMessage(data: RawData): ClientMessage | undefined {
  try {
    return clientMessage.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Drops a socket that has died silently, or that chatters. */
function watch(socket: WebSocket): void {
  let hasAnswered = true;
  let messages = 0;
  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    messages = 0;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', () => ++messages > MAX_MESSAGES_PER_HEARTBEAT && socket.close(SOCKET_CLOSE.tooMany));
  socket.once('close', () => clearInterval(heartbeat));
}

function converse(server: Server, hub: Hub, socket: WebSocket): void {
  let hasToken = false;
  const deadline = setTimeout(() => hasToken || socket.close(SOCKET_CLOSE.notSignedIn), AUTH_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(deadline));

  async function onMessage(message: ClientMessage | undefined): Promise<void> {
    if (message?.type === 'ping') return send(socket, { type: 'pong' });
    if (!message || hasToken) return socket.close(SOCKET_CLOSE.badMessage);
    hasToken = true;
    await hub.subscribe(socket, sessionIdOf(server, message.token));
  }
  socket.on(
    'message',
    (data) => void onMessage(readMessage(data)).catch((error: unknown) => closeOnError(socket, error)),
  );
}

export async function serveSocket(app: FastifyInstance, server: Server): Promise<void> {
  const hub = await startHub(server);
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // A phone without a signal never answers a polite close, and would hold up the shutdown.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  app.get('/api/ws', { websocket: true }, (socket) => {
    if (app.websocketServer.clients.size > MAX_SOCKETS) return socket.close(SOCKET_CLOSE.tooMany);
    watch(socket);
    converse(server, hub, socket);
  });
}
