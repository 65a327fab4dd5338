import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

interface Submission {
  submit(): void;
  isPending: boolean;
  error: Error | null;
  reset(): void;
}

/** Runs `send` once at a time. A double tap can land before `isPending` has disabled the button. */
export function useSubmission(send: () => Promise<unknown>): Submission {
  const client = useQueryClient();
  const mutationKey = [useId()];
  const { mutate, isPending, error, reset } = useMutation({ mutationKey, mutationFn: send });
  function submit(): void {
    if (client.isMutating({ mutationKey }) === 0) mutate();
  }
  return { submit, isPending, error, reset };
}
