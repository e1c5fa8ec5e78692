import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import type { RequestFields } from '@/hooks/requests';

/** Names a request away from its card: in the queue, in a question and for screen readers. */
export function useRequestLabel(): (request: RequestFields) => string {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  return ({ type, memberId, ...days }) =>
    [t(`requests.type.${type}`), nameOf(memberId), format.dateRange(days)].filter(Boolean).join(', ');
}
