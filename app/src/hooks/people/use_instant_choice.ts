import { useMutation } from '@tanstack/react-query';
import { announceError } from '@/hooks/feedback';

/**
 * Shows a choice at once, and goes back if the server refuses. `save` ends once `saved` has been read again.
 * Choices with the same `subject` are sent in the order that they were made.
 */
export function useInstantChoice<Value>(
  subject: string,
  saved: Value,
  save: (value: Value) => Promise<unknown>,
): [shown: Value, choose: (value: Value) => void] {
  const change = useMutation({ scope: { id: subject }, mutationFn: save, onError: announceError });
  return [change.isPending ? change.variables : saved, (value) => change.mutate(value)];
}
