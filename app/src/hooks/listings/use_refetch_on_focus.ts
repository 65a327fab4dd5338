import { useEffect } from 'react';
import { useNavigate } from '@/hooks/use_navigate';

/** A tab stays mounted, so it would otherwise never show what others have listed since. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  const navigation = useNavigate();
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
