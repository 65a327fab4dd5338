import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Checklist, StatedEntry } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes, trackingRoutes } from '@vitrine/domain/checklists/routes';
import { useMe } from '@/hooks/accounts/use_session';
import { useApiQuery } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { fetchMissingList, readMissingList, type MissingList } from '@/services/storage/missing_lists';

export function useTrackedSets(): UseQueryResult<{ checklists: Checklist[] }> {
  return useApiQuery(trackingRoutes.tracked, {});
}

function withStandIn<Data>(
  query: UseQueryResult<Data>,
  standIn: Data | null | undefined,
): UseQueryResult<Data> {
  return query.data || !standIn ? query : ({ ...query, data: standIn } as UseQueryResult<Data>);
}

/** A tracked set opens at once from the list of them, also with no signal. */
export function useChecklist(id: string, userId?: string): UseQueryResult<Checklist> {
  const listed = useTrackedSets().data?.checklists.find((list) => list.id === id && !userId);
  return withStandIn(useApiQuery(checklistRoutes.get, { params: { id }, query: { userId } }), listed);
}

/** The device's copy, until the server answers. */
export function useMissingList(list: Checklist): UseQueryResult<MissingList> {
  const { id: userId } = useMe();
  const saved = useQuery({
    queryKey: ['saved missing list', list.id],
    queryFn: async () => (await readMissingList(userId, list.id)) ?? null,
    networkMode: 'always',
    persister: undefined,
    gcTime: 0,
  });
  const fresh = useQuery({
    queryKey: ['checklists', 'missing list', list.id],
    queryFn: ({ signal }) => fetchMissingList(userId, list, signal),
    persister: undefined,
  });
  return withStandIn(fresh, saved.data);
}

/** Never a saved copy, since an edit replaces all of the entries. */
export function useFreshChecklist(id: string): UseQueryResult<{ list: Checklist; entries: StatedEntry[] }> {
  return useQuery({
    queryKey: ['checklist to edit', id],
    async queryFn({ signal }) {
      const input = { params: { id } };
      const [list, { entries }] = await Promise.all([
        call(checklistRoutes.get, input, { signal }),
        call(checklistRoutes.text, input, { signal }),
      ]);
      return { list, entries };
    },
    persister: undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
}
