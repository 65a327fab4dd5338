import { QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/react-query-persist-client';
import { REPLY_VERSION } from '@vitrine/domain/core/reply_version';
import { isRefusal } from '@/utils/request_error';
import { accountStore } from '@/services/storage/account_store';
import { cappedStore } from '@/services/storage/capped_store';
import { CACHE_CAPACITY } from '@/services/storage/device_store';

const PAGES_KEPT = 10;

function serialize(query: PersistedQuery): string {
  const data = query.state.data as Partial<InfiniteData<unknown>> | undefined;
  if (!data?.pages || !data.pageParams) return JSON.stringify(query);
  const firstPages = {
    pages: data.pages.slice(0, PAGES_KEPT),
    pageParams: data.pageParams.slice(0, PAGES_KEPT),
  };
  return JSON.stringify({ ...query, state: { ...query.state, data: firstPages } });
}

/** One cache per account. Each query is stored by itself, so a start reads only what its screen shows. */
export function createQueryClient(userId: string | undefined): QueryClient {
  const storage = userId ? cappedStore(accountStore(userId), 'queries', CACHE_CAPACITY) : undefined;
  const { persisterFn } = experimental_createQueryPersister({
    storage,
    serialize,
    prefix: 'q',
    buster: REPLY_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });
  return new QueryClient({
    queryCache: new QueryCache({
      // What the server now refuses must not come back from storage.
      onError: (error, query) => void (isRefusal(error) && storage?.removeItem(`q-${query.queryHash}`)),
    }),
    defaultOptions: {
      queries: {
        persister: persisterFn,
        networkMode: 'offlineFirst',
        staleTime: 5000,
        retry: (failures, error) => failures < 2 && !isRefusal(error),
      },
      // A write fails at once when offline, instead of firing by surprise later.
      mutations: { networkMode: 'always' },
    },
  });
}
