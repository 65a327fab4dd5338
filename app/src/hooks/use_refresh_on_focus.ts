import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Route } from '@vitrine/domain/core/route';
import { useCallback } from 'react';
import { queryKeyOf } from './use_api';

/** A tab stays mounted under other screens, so it catches up whenever it comes back into view. Pass a constant. */
export function useRefreshOnFocus(shown: readonly (Route['area'] | Route)[]): void {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      for (const what of shown) {
        const queryKey = typeof what === 'string' ? [what] : queryKeyOf(what);
        void client.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
      }
    }, [client, shown]),
  );
}
