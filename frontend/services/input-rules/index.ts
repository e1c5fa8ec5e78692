// Loaded on demand by `useForm`, and by nothing else: it brings zod and every schema.
import './zod-without-eval';
import { endpoints, type EndpointName } from '@shift/domain/api/catalogue';
import type { Endpoint } from '@shift/domain/api/endpoint';
import { check } from '@shift/domain/api/problems';
import type { FieldProblem } from '@shift/domain/errors';

/** What the server would say of this body, without asking it. */
export function problemsIn(name: EndpointName, body: unknown): Record<string, FieldProblem> {
  const { body: schema }: Endpoint = endpoints[name];
  const result = schema && check(schema, body);
  return result && 'problems' in result ? result.problems : {};
}
