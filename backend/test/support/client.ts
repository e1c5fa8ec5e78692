import { once } from 'node:events';
import WebSocket from 'ws';

function toForm({ name, content, type }, fields = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, String(value));
  form.append('file', new Blob([content], { type }), name);
  return form;
}

/** A socket that has not signed in. `closed` gives the close code. */
export async function openSocket(url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/ws`);
  const closed = new Promise((resolve) => socket.on('close', resolve).on('error', () => {}));
  await once(socket, 'open');
  return { socket, closed };
}

/** Calls the API over HTTP, as one person or, without tokens, as a stranger. */
export function createClient(url, initialTokens = {}) {
  const tokens = { ...initialTokens };

  async function send(endpoint, { params = {}, query = {}, body, file, headers } = {}) {
    const [method, pattern] = endpoint.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    const response = await fetch(`${url}/api${path}?${search}`, {
      method,
      headers: {
        ...(tokens.accessToken && { authorization: `Bearer ${tokens.accessToken}` }),
        ...(body !== undefined && !file && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: file ? toForm(file, body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const answer = isJson ? JSON.parse(bytes.toString()) : bytes.toString();
    return { status: response.status, headers: response.headers, body: answer, error: answer?.error, bytes };
  }

  /** Answers `{status, body, error, headers, bytes}`. Refreshes like the app, since tests move the clock. */
  async function attempt(endpoint, input) {
    const response = await send(endpoint, input);
    if (response.status !== 401 || !tokens.refreshToken) return response;
    const refreshed = await send('POST /auth/refresh', { body: { refreshToken: tokens.refreshToken } });
    if (refreshed.status !== 200) return response;
    Object.assign(tokens, refreshed.body);
    return send(endpoint, input);
  }

  /** Answers the body, and throws on a refusal. */
  async function call(endpoint, input) {
    const { status, body } = await attempt(endpoint, input);
    if (status >= 400) throw new Error(`${endpoint} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Opens the socket. `events` fills as they arrive, and `closed` gives the close code. */
  async function listen() {
    await attempt('GET /me');
    const { socket, closed } = await openSocket(url);
    socket.send(JSON.stringify({ type: 'auth', token: tokens.accessToken }));
    await Promise.race([once(socket, 'message'), closed]);
    const events = [];
    socket.on('message', (data) => events.push(JSON.parse(String(data))));
    return { socket, events, closed };
  }

  return { tokens, attempt, call, listen };
}
