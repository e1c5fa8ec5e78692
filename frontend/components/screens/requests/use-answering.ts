import type { StaffRequest } from '@shift/domain/api/requests';
import { create } from 'zustand';
import { useT } from '@/hooks/i18n';
import { setRequestStatus } from '@/hooks/requests';
import { REST_MS } from '@/hooks/use-is-at-rest';
import { toast } from '@/services/toast';
import { useRequestLabel } from './use-request-label';

export type Verdict = 'approved' | 'declined';

/** After an answer the next request moves up, where the second half of a double tap would answer it too. */
export const useHasJustAnswered = create(() => false);

/** Answers the request at once, and offers Undo. */
export function useAnswering(request: StaffRequest): (status: Verdict, reply?: string) => void {
  const t = useT();
  const labelOf = useRequestLabel();
  return (status, reply = '') => {
    const label = labelOf(request);
    setRequestStatus(request, { status, reply }, label);
    useHasJustAnswered.setState(true);
    setTimeout(() => useHasJustAnswered.setState(false), REST_MS);
    toast.show(t(`requests.answered.${status}`), {
      onUndo: () => setRequestStatus(request, { status: request.status, reply: request.reply }, label),
    });
  };
}
