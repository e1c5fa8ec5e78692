import type { z } from 'zod';

/** One call of the HTTP API. The server validates by it, and the app takes its types and form rules from it. */
export interface Endpoint {
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  /** The JSON body or, for an upload, the form fields beside the file. */
  body?: z.ZodType;
  /** The call is multipart and carries a `file`. */
  upload?: true;
  /** Left out, the answer is an empty 204. */
  answer?: z.ZodType | 'file';
  status?: 201;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Endpoints by name, such as `PATCH /members/:id`. */
export type Endpoints = Record<`${Method} /${string}`, Endpoint>;
