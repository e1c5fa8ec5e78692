import type { AxiosResponse } from 'axios';
import type { Device } from '../device/device';
import { createSignal, type Signal } from '../signal';
import { errorFromAnswer, offlineError } from './api-error';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface CallInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface CallOptions {
  /** Sent in place of the session's token. A 401 then neither refreshes nor signs out. */
  bearer?: string | null;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
  expectsFile?: boolean;
}

export interface Reply {
  data: unknown;
  header(name: string): string | undefined;
}

export type Send = (endpoint: string, input?: CallInput, options?: CallOptions) => Promise<Reply>;

export interface Http {
  send: Send;
  /** Every answer of the server, refusals too. Null stands for a call that got none. */
  heard: Signal<{ reply: Reply; tookMs: number } | null>;
}

function parseJson(data: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

function fillPath(path: string, params: unknown): string {
  const values = params as Record<string, string | number>;
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values[name])));
}

export function createHttp(device: Device): Http {
  const heard: Http['heard'] = createSignal();

  async function request(endpoint: string, input: CallInput, options: CallOptions): Promise<AxiosResponse> {
    const [method, path = ''] = endpoint.split(' ');
    // No first screen makes a call, so axios stays out of the first download.
    const { default: axios } = await import('axios');
    return axios.request({
      baseURL: `${device.serverUrl}/api`,
      ...(device.transport && { adapter: device.transport }),
      validateStatus: null,
      paramsSerializer: { indexes: null },
      method,
      url: fillPath(path, input.params),
      params: input.query,
      data: input.body,
      headers: {
        ...(options.bearer && { authorization: `Bearer ${options.bearer}` }),
        // Axios would label a missing body as a form.
        ...(input.body === undefined && { 'content-type': false }),
        ...options.headers,
      },
      responseType: options.expectsFile ? 'arraybuffer' : 'text',
      timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: options.signal,
    });
  }

  const send: Send = async (endpoint, input = {}, options = {}) => {
    const startedAt = device.now();
    const response = await request(endpoint, input, options).catch(() => {
      if (!options.signal?.aborted) heard.emit(null);
      throw offlineError();
    });
    const succeeded = response.status < 300;
    const reply: Reply = {
      data: succeeded && options.expectsFile ? response.data : parseJson(response.data),
      header: (name) => response.headers[name] as string | undefined,
    };
    const isUsable = succeeded && (reply.data !== undefined || response.status === 204);
    const error = isUsable ? null : errorFromAnswer(response.status, reply.data);
    heard.emit(error?.code === 'offline' ? null : { reply, tookMs: device.now() - startedAt });
    if (error) throw error;
    return reply;
  };

  return { send, heard };
}
