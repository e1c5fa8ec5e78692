import type { z } from 'zod';
import type { FieldProblem } from '../errors';

function problemOf(issue: z.core.$ZodIssue): FieldProblem {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string' || issue.origin === 'array') {
        return issue.minimum === 1
          ? { code: 'required' }
          : { code: 'too_short', limit: Number(issue.minimum) };
      }
      return { code: issue.inclusive ? 'too_small' : 'not_above', limit: Number(issue.minimum) };
    case 'too_big':
      return {
        code: issue.origin === 'string' || issue.origin === 'array' ? 'too_long' : 'too_big',
        limit: Number(issue.maximum),
      };
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'invalid_email' : 'invalid' };
    case 'custom':
      return { code: issue.message };
    default:
      return { code: issue.input === undefined || issue.input === null ? 'required' : 'invalid' };
  }
}

export type Checked<Value> = { value: Value } | { problems: Record<string, FieldProblem> };

/** Checks input the same way in a form and on the server, and names the first problem of each field. */
export function check<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const problems: Record<string, FieldProblem> = {};
  for (const issue of result.error.issues) problems[issue.path.join('.')] ??= problemOf(issue);
  return { problems };
}
