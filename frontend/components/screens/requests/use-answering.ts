import type { StaffRequest } from '@shift/domain/api/requests';
import { useT } from '@/hooks/i18n';
import { setRequestStatus } from '@/hooks/requests';
import { toast } from '@/services/toast';
import { useRequestLabel } from './use-request-label';

export type Verdict = 'approved' | 'declined';

/** Answers the request at once, and offers Undo. */
export function useAnswering(request: StaffRequest): (status: Verdict, reply?: string) => void {
  const t = useT();
  const labelOf = useRequestLabel();
  return (status, reply = '') => {
    const label = labelOf(request);
    setRequestStatus(request, { status, reply }, label);
    toast.show(t(`requests.answered.${status}`), {
      onUndo: () => setRequestStatus(request, { status: request.status, reply: request.reply }, label),
    });
  };
}
