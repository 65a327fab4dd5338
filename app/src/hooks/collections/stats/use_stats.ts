import type { UseQueryResult } from '@tanstack/react-query';
import { statsRoutes, type Stats } from '@vitrine/domain/collections/stats';
import { useApiQuery } from '@/hooks/use_api';

/** Of one collection or, without an id, of all that one owns. */
export function useStats(id: string | undefined): UseQueryResult<Stats> {
  const ofCollection = useApiQuery(statsRoutes.ofCollection, id ? { params: { id } } : null);
  const own = useApiQuery(statsRoutes.own, id ? null : {});
  return id ? ofCollection : own;
}
