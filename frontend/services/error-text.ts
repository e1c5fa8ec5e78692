import type { FieldProblem } from '@shift/domain/errors';
import type { MessageValues } from '@shift/domain/i18n/translator';
import { toApiError } from './api/api-error';
import { useI18n } from './i18n';

export function errorText(error: unknown): string {
  const { t } = useI18n.getState();
  const { code, details } = toApiError(error);
  const key = `errors.${code}`;
  return t.has(key) ? t(key, details as MessageValues) : t('errors.unexpected');
}

/** What stands under a field: a broken input rule, or a refusal that names the field. */
export function problemText({ code, limit }: FieldProblem, details: Record<string, unknown> = {}): string {
  const { t } = useI18n.getState();
  const key = [`problems.${code}`, `errors.${code}`].find(t.has) ?? 'problems.invalid';
  return t(key, { limit, ...details } as MessageValues);
}
