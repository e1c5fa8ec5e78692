import type { ErrorBody, FieldProblem } from '@shift/domain/errors';

/** A failure as plain data, fit for storage. `status` is 0 when the server gave no answer. */
export interface Failure {
  status: number;
  code: string;
  /** The placeholders of the code's translation. */
  details: Record<string, unknown>;
  fields: Record<string, FieldProblem>;
}

const TRY_AGAIN_STATUSES = [0, 408, 429, 502, 503, 504];

export class ApiError extends Error implements Failure {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, unknown>;
  readonly fields: Record<string, FieldProblem>;

  constructor({
    status,
    code,
    details = {},
    fields = {},
  }: Pick<Failure, 'status' | 'code'> & Partial<Failure>) {
    super(code);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
    this.fields = fields;
  }

  /** The same call may well succeed later. */
  get isPassing(): boolean {
    return TRY_AGAIN_STATUSES.includes(this.status);
  }
}

export const offlineError = (): ApiError => new ApiError({ status: 0, code: 'offline' });

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError({ status: 500, code: 'unexpected' });
}

export function toFailure({ status, code, details, fields }: ApiError): Failure {
  return { status, code, details, fields };
}

/** An answer without our error body came from something in between, such as a proxy or a hotspot's login page. */
export function errorFromAnswer(status: number, body: unknown): ApiError {
  const refusal = (body as Partial<ErrorBody> | undefined)?.error;
  if (typeof refusal?.code !== 'string') {
    return status === 413 ? new ApiError({ status, code: 'too_large' }) : offlineError();
  }
  const { code, message: _english, fields, ...details } = refusal;
  return new ApiError({ status, code, details, fields });
}
