import { DrizzleQueryError } from 'drizzle-orm';

export interface SqlError {
  /** PostgreSQL's five-character state, or a code of Node's when the connection failed. */
  code?: string;
  constraint?: string;
  message: string;
}

/** The database's own error, without Drizzle's wrapper, whose message spells out every parameter. */
export function sqlErrorOf(error: unknown): SqlError | undefined {
  return error instanceof DrizzleQueryError ? error.cause : undefined;
}
