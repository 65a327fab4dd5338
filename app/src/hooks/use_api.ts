import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@vitrine/domain/core/common';
import type { Route, RouteInput, RouteOutput } from '@vitrine/domain/core/route';
import { useRef } from 'react';
import { earlyReply } from '@/services/api/early_replies';
import { call } from '@/services/api/http';
import { randomKey } from '@/services/api/ids';
import { isRefusal } from '@/utils/request_error';

/** Starts with the area, then the path, so that either can be refreshed as a whole. */
export function queryKeyOf<R extends Route>(route: R, input?: RouteInput<R> | null): QueryKey {
  return input ? [route.area, route.path, input] : [route.area, route.path];
}

/** A query as it would be had the server given this whole answer. */
export function answeredWith<Query extends { data: unknown }>(
  query: Query,
  data: NonNullable<Query['data']>,
): Query {
  return { ...query, data, error: null, isError: false, isPlaceholderData: false, hasNextPage: false };
}

interface ReadOptions {
  /** Keeps the last answer on screen while the next loads, as when typing a search. */
  keepPrevious?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
}

function readOptions({
  keepPrevious,
  ...timing
}: ReadOptions): Omit<ReadOptions, 'keepPrevious'> & { placeholderData?: typeof keepPreviousData } {
  return keepPrevious ? { ...timing, placeholderData: keepPreviousData } : timing;
}

/** An early reply is drawn at once. It counts as stale, so that it is still fetched in the way that stores it. */
function startingEarly<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
  asData: (reply: unknown) => unknown = (reply) => reply,
): object {
  function initialData(): unknown {
    const reply = input && earlyReply(route, input);
    return reply ? asData(reply) : undefined;
  }
  return { initialData, initialDataUpdatedAt: 0 };
}

/** With null for `input`, it waits. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
  options: ReadOptions = {},
): UseQueryResult<RouteOutput<R>> {
  return useQuery({
    queryKey: queryKeyOf(route, input),
    queryFn: input ? ({ signal }) => call(route, input, { signal }) : skipToken,
    ...startingEarly(route, input),
    ...(readOptions(options) as object),
  });
}

type EntryOf<R extends Route> = RouteOutput<R> extends Page<infer Entry> ? Entry : never;

/** `data` is every loaded entry, in order. */
export type PagedQuery<Entry> = UseInfiniteQueryResult<Entry[]>;

function allEntries<Entry>(data: InfiniteData<Page<Entry>, string | undefined>): Entry[] {
  return data.pages.flatMap((page) => page.items);
}

/** How a list is fetched and where it is kept. */
export function pagesOf<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
): Omit<
  UseInfiniteQueryOptions<Page<EntryOf<R>>, Error, never, QueryKey, string | undefined>,
  'select' | 'staleTime'
> {
  return {
    queryKey: [...queryKeyOf(route, input), 'pages'],
    enabled: input !== null,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }) => {
      const query = { ...(input as { query?: object }).query, cursor: pageParam };
      return call(route, Object.assign({}, input, { query }) as RouteInput<R>, { signal }) as Promise<
        Page<EntryOf<R>>
      >;
    },
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  };
}

export function useApiPages<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
  options: ReadOptions = {},
): PagedQuery<EntryOf<R>> {
  return useInfiniteQuery({
    ...pagesOf(route, input),
    select: allEntries<EntryOf<R>>,
    ...startingEarly(route, input, (page) => ({ pages: [page], pageParams: [undefined] })),
    ...(readOptions(options) as object),
  });
}

/** Reads again whatever is on screen from these areas or routes, and marks the rest as stale. */
export function useRefresh(): (...stale: (Route['area'] | Route)[]) => Promise<unknown> {
  const client = useQueryClient();
  return (...stale) =>
    Promise.all(
      stale.map((what) =>
        client.invalidateQueries({ queryKey: typeof what === 'string' ? [what] : queryKeyOf(what) }),
      ),
    );
}

export type ApiMutation<R extends Route> = UseMutationResult<RouteOutput<R>, Error, RouteInput<R>>;

/** `stale` is what the write outdates; by default, its own area. Repeating a write whose reply was lost cannot double it. */
export function useApiMutation<R extends Route>(
  route: R,
  stale: (Route['area'] | Route)[] = [route.area],
  waitFor?: () => Promise<void>,
): ApiMutation<R> {
  const refresh = useRefresh();
  const unanswered = useRef<{ input: string; key: string }>(null);
  return useMutation({
    onMutate: () => waitFor?.(),
    mutationFn(input: RouteInput<R>) {
      const sent = JSON.stringify(input);
      if (unanswered.current?.input !== sent) unanswered.current = { input: sent, key: randomKey() };
      return call(route, input, {
        idempotencyKey: route.method === 'POST' ? unanswered.current.key : undefined,
      });
    },
    onSettled(_result, error) {
      if (!error || isRefusal(error)) unanswered.current = null;
      if (!error) void refresh(...stale);
    },
  });
}
