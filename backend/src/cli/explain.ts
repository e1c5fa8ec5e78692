import { DatabaseUnavailable } from '../data/driver';
import { loggable } from '../http/errors';
import { StartupError } from '../startup-error';

/** A sentence for what the operator can fix, and a stack trace for what is our fault. */
export function explain(error: unknown): string {
  if (error instanceof StartupError || error instanceof DatabaseUnavailable) return error.message;
  const { code, syscall, message, port } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Stop what is using it, or set another PORT.`;
  return syscall ? message : loggable(error);
}

export function exitExplaining(error: unknown): never {
  console.error(explain(error));
  process.exit(1);
}
