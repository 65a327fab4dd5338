import type { UseQueryResult } from '@tanstack/react-query';
import { notificationCreated } from '@vitrine/domain/core/notifications';
import type { Route } from '@vitrine/domain/core/route';
import { countOf } from '@vitrine/domain/core/wording';
import { wantRoutes, wantsClosed, type Want } from '@vitrine/domain/market/wants';
import { announceError, announceNext } from '@/hooks/feedback';
import { useApiMutation, useApiQuery, useRefresh, type ApiMutation } from '@/hooks/use_api';
import { useServerEvent } from '@/hooks/use_server_event';

export function useAllWants(): UseQueryResult<{ wants: Want[] }> {
  return useApiQuery(wantRoutes.all, {});
}

/** A want shows on its set, and as a badge wherever others' items do. */
export function useWantWrite<R extends Route>(route: R): ApiMutation<R> {
  return useApiMutation(route, ['wants', 'checklists', 'collections', 'listings', 'discover']);
}

export function useWantNews(): void {
  const refresh = useRefresh();
  const reopen = useWantWrite(wantRoutes.reopen);
  useServerEvent(
    notificationCreated,
    ({ kind }) => void (kind === 'wanted' && refresh('wants', 'checklists')),
  );
  useServerEvent(wantsClosed, ({ ids, title }) => {
    void refresh('wants', 'checklists');
    announceNext(
      ids.length === 1
        ? `${title} is off your wants.`
        : `${countOf(ids.length, 'piece')} are off your wants.`,
      {
        label: 'Undo',
        onPress: () => reopen.mutate({ body: { ids } }, { onError: announceError }),
      },
    );
  });
}
