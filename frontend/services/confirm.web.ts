import { create } from 'zustand';
import type { Question } from './confirm';

export const useOpenQuestion = create<{
  open: { question: Question; answer: (isYes: boolean) => void } | null;
}>(() => ({ open: null }));

export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(isYes: boolean): void {
      useOpenQuestion.setState({ open: null });
      resolve(isYes);
    }
    useOpenQuestion.setState({ open: { question, answer } });
  });
}
