import { useCallback, useRef, useState } from 'react';
import { toApiError, type ApiError } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';
import { toast } from '@/services/toast';

export interface Action<Arguments extends unknown[]> {
  /** Resolves to whether it succeeded. A second tap while it runs does nothing. */
  run(...values: Arguments): Promise<boolean>;
  isPending: boolean;
  error: ApiError | null;
  errorMessage: string | null;
  reset(): void;
}

/** Something that needs the server now, and so is not queued. A failure is a toast, unless the screen shows it inline. */
export function useAction<Arguments extends unknown[]>(
  perform: (...values: Arguments) => Promise<unknown>,
  { showsErrorInline = false } = {},
): Action<Arguments> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  async function run(...values: Arguments): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await perform(...values);
      return true;
    } catch (thrown) {
      const failure = toApiError(thrown);
      if (failure !== thrown) console.error(thrown);
      setError(failure);
      if (!showsErrorInline) toast.error(errorText(failure));
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  const reset = useCallback(() => setError(null), []);
  return { run, isPending, error, errorMessage: error && errorText(error), reset };
}
