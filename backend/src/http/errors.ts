import type { ErrorBody } from '@shift/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../data/driver';
import { sqlErrorOf, type SqlError } from '../data/sql-errors';
import { notFound, Refusal } from '../services/refusal';

const unavailable = (): Refusal =>
  new Refusal(503, 'unavailable', 'The database is unavailable. Try again shortly.');

/** By the error classes of PostgreSQL's manual, appendix A. */
function refusalForSql({ code = '' }: SqlError): Refusal | undefined {
  if (code === '23503') return notFound();
  if (code === '23505' || code === '23P01')
    return new Refusal(409, 'conflict', 'That collides with a stored record.');
  if (code === '22003') return new Refusal(422, 'out_of_range', 'The result is too large to be stored.');
  const isOurMistake = /^(0A|2[0-3]|42|54)...$/.test(code);
  return isOurMistake ? undefined : unavailable();
}

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return unavailable();
  const sqlError = sqlErrorOf(error);
  if (sqlError) return refusalForSql(sqlError);
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'That is too large.');
  if (error.statusCode === 429) return new Refusal(429, 'rate_limited', 'Too many calls. Wait a minute.');
  if (error.statusCode && error.statusCode < 500) return new Refusal(400, 'malformed', error.message);
  return undefined;
}

/** Leaves out a query's parameters and a row's details, which can hold a position or a hash. */
export function loggable(error: unknown): string {
  const sqlError = sqlErrorOf(error);
  if (sqlError) return `SQL ${sqlError.code}: ${sqlError.message}`;
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}

export function answerError(error: FastifyError, request: FastifyRequest, response: FastifyReply): void {
  const refusal = refusalFor(error);
  if (!refusal || refusal.code === 'unavailable') {
    request.log.error({ route: `${request.method} ${request.routeOptions.url}` }, loggable(error));
  }
  const body: ErrorBody = {
    error: {
      ...refusal?.details,
      code: refusal?.code ?? 'server_error',
      message: refusal?.message ?? 'Something went wrong.',
    },
  };
  void response.code(refusal?.status ?? 500).send(body);
}
