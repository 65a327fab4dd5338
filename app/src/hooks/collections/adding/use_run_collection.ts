import { useEffect, useEffectEvent } from 'react';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { useNavigate } from '@/hooks/use_navigate';
import { awaitsReview, changeDraft, useDrafts } from './drafts';

interface RunCollection {
  loading: boolean;
  /** Undefined until there is one that still exists. */
  id: string | undefined;
  name: string | undefined;
  /** How many items wait for review with no collection, or with one that was deleted. */
  homeless: number;
  choose(id: string): void;
}

/** Where Add many puts its items: the one asked for, else that of an unfinished review, else the only one. */
export function useRunCollection(askedId: string | undefined): RunCollection {
  const navigation = useNavigate();
  const query = useCollectionsOf(useMe().id);
  const { device, drafts } = useDrafts();
  const loading = !device || (query.isLoading && query.failureCount === 0);
  const complete = query.data && !query.isFetching && !query.hasNextPage && !query.isError && !query.isPaused;
  const exists = (id = ''): boolean =>
    id !== '' && (!complete || Boolean(query.data?.some((own) => own.id === id)));

  const waiting = drafts.filter(awaitsReview);
  const homeless = waiting.filter(({ values }) => !exists(values.collectionId));
  const only = query.data?.length === 1 && homeless.length === 0 ? query.data[0]?.id : undefined;
  const id = [askedId, waiting[0]?.values.collectionId, only].find(exists);

  function choose(collectionId: string): void {
    for (const draft of homeless) void changeDraft(draft.id, { values: { ...draft.values, collectionId } });
    navigation.setParams({ collectionId });
  }

  // Kept in the link, so that it holds when the last draft is sent and through a reload.
  const remember = useEffectEvent(() => navigation.setParams({ collectionId: id }));
  useEffect(() => (!loading && id && !askedId ? remember() : undefined), [loading, id, askedId]);

  const name = query.data?.find((own) => own.id === id)?.name;
  return { loading, id, name, homeless: homeless.length, choose };
}
