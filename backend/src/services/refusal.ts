import type { FieldProblem } from '@shift/domain/errors';
import { can, type Authority, type Permission } from '@shift/domain/permissions';
import { sqlErrorOf } from '../data/sql-errors';

type Status = 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 503;

/** A "no" that the caller can act on. The app translates `code`; `message` is for developers. */
export class Refusal extends Error {
  keepsWrites = false;

  constructor(
    readonly status: Status,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  /** Forms show the refusal at this field. */
  at(field: string): this {
    this.details.fields = { [field]: { code: this.code } };
    return this;
  }

  /** Commits the transaction all the same, as a wrong PIN must be counted. */
  keepingWrites(): this {
    this.keepsWrites = true;
    return this;
  }
}

export function invalidInput(fields: Record<string, FieldProblem>): Refusal {
  const named = Object.entries(fields).slice(0, 50);
  const summary = named.map(([field, { code }]) => `${field || 'body'} (${code})`).join(', ');
  return new Refusal(400, 'invalid_input', `Check these fields: ${summary}.`, {
    fields: Object.fromEntries(named),
  });
}

export const notSignedIn = (): Refusal => new Refusal(401, 'not_signed_in', 'Sign in first.');
export const notAllowed = (): Refusal => new Refusal(403, 'not_allowed', 'You are not allowed to do that.');
export const notFound = (): Refusal => new Refusal(404, 'not_found', 'That does not exist.');
export const notInDemo = (): Refusal => new Refusal(403, 'not_in_demo', 'A sample business cannot do that.');

export function requirePermission(member: Authority, permission: Permission): void {
  if (!can(member, permission)) throw notAllowed();
}

/** The first row, or a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}

/** For `.catch()` on a write: turns the violation of a named constraint into the rule's own refusal. */
export function refuseOn(constraint: string, refusal: () => Refusal): (error: unknown) => never {
  return (error) => {
    throw sqlErrorOf(error)?.constraint === constraint ? refusal() : error;
  };
}
