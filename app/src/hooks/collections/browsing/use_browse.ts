import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ViewQuery } from '@vitrine/domain/collections/collections';
import {
  CHOICE_FILTERS,
  chosenValues,
  SWITCH_FILTERS,
  ItemFilters,
  itemSearchRoutes,
  SORTS,
  type ChoiceFilter,
  type Facets,
  type SwitchFilter,
  type ItemCount,
  type ItemSort,
  type SortOrder,
} from '@vitrine/domain/collections/item_search';
import type { Item } from '@vitrine/domain/collections/items';
import { countFacets, countItems } from '@vitrine/domain/collections/offline/finding';
import type { Route, RouteInput, RouteOutput } from '@vitrine/domain/core/route';
import { useMemo, useState } from 'react';
import { answeredWith, queryKeyOf } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { useOnline } from '@/hooks/use_online';
import { call } from '@/services/api/http';
import { useUnsentEdits } from '../adding/use_unsent_edits';
import { useOfflineAnswer, type OfflineAnswer } from './use_offline_answer';
import { PAGE_SIZE, useWindowedPages, type WindowedPages } from './use_windowed_pages';

/** One collection or, without `collectionId`, all of one's own. */
export interface Source extends ViewQuery {
  collectionId?: string;
}

export interface Browse extends WindowedPages<Item> {
  source: Source;
  /** Set while the device answers in place of the server. */
  offline: OfflineAnswer | undefined;
  /** As typed. `filters.q` follows it after a pause. */
  text: string;
  filters: ItemFilters;
  /** How many filter values are chosen, not counting the search. */
  filterCount: number;
  narrowed: boolean;
  sort: ItemSort;
  order: SortOrder;
  setText(text: string): void;
  setSort(sort: ItemSort, order?: SortOrder): void;
  toggleChoice(filter: ChoiceFilter, value: string): void;
  toggleFlag(filter: SwitchFilter): void;
  clearFilters(): void;
}

/** The filters are as a link gives them. */
interface Start extends Partial<Record<ChoiceFilter, string>> {
  q?: string;
  sort?: ItemSort;
  order?: SortOrder;
}

function inputOf<R extends Route>({ collectionId, ...view }: Source, query: object): RouteInput<R> {
  return { params: { id: collectionId }, query: { ...query, ...view } } as unknown as RouteInput<R>;
}

export function useBrowse(source: Source, start: Start = {}): Browse {
  const [text, setText] = useState(start.q ?? '');
  const [chosen, setChosen] = useState<ItemFilters>(
    () => ItemFilters.safeParse({ ...start, q: undefined }).data ?? {},
  );
  const [ordering, setOrdering] = useState({ sort: start.sort ?? 'added', order: start.order });
  const { sort, order = SORTS[sort].usualOrder } = ordering;
  const filters = { ...chosen, q: useDebounced(text.trim(), 150) || undefined };
  const filterCount =
    CHOICE_FILTERS.flatMap((filter) => chosenValues(chosen, filter)).length +
    SWITCH_FILTERS.filter((filter) => chosen[filter]).length;
  const narrowed = filterCount > 0 || filters.q !== undefined;

  const route = source.collectionId ? itemSearchRoutes.inCollection : itemSearchRoutes.own;
  const query = { ...filters, sort, order, limit: PAGE_SIZE };
  const pages = useWindowedPages<Item>({
    queryKey: [...queryKeyOf(route, inputOf<typeof route>(source, query)), 'pages'],
    fetchPage: (cursor, signal) =>
      call(route, inputOf<typeof route>(source, { ...query, cursor }), { signal }),
    // Every letter typed would otherwise push a collection out of the offline cache.
    persisted: !narrowed,
    view: useUnsentEdits(),
  });
  const offline = useOfflineAnswer(source, { ...filters, sort, order }, pages.query);

  function toggleChoice(filter: ChoiceFilter, value: string): void {
    const before = chosenValues(chosen, filter);
    const after = before.includes(value) ? before.filter((other) => other !== value) : [...before, value];
    setChosen({ ...chosen, [filter]: after.length > 0 ? after : undefined });
  }

  return {
    ...pages,
    ...(offline && { query: answeredWith(pages.query, offline.items) }),
    offline,
    source,
    text,
    filters,
    filterCount,
    narrowed,
    sort,
    order,
    setText,
    setSort: (sort, order) => setOrdering({ sort, order }),
    toggleChoice,
    toggleFlag: (filter) => setChosen({ ...chosen, [filter]: chosen[filter] ? undefined : true }),
    clearFilters: () => setChosen({}),
  };
}

function useSummary<R extends Route>(
  route: R,
  { source, filters, narrowed, offline }: Browse,
  summarise: (answer: OfflineAnswer) => RouteOutput<R>,
): UseQueryResult<RouteOutput<R>> {
  const input = inputOf<R>(source, filters);
  const online = useOnline();
  const local = useMemo(() => offline && summarise(offline), [offline, summarise]);
  const query = useQuery({
    queryKey: queryKeyOf(route, input),
    queryFn: ({ signal }) => call(route, input, { signal }),
    ...({ placeholderData: online ? keepPreviousData : undefined } as object),
    ...(narrowed && { persister: undefined }),
  });
  return local ? answeredWith(query, local) : query;
}

const countOffline = ({ items }: OfflineAnswer): ItemCount => countItems(items);
const facetsOffline = ({ entries, filters }: OfflineAnswer): Facets => countFacets(entries, filters);

export function useMatchCount(browse: Browse): UseQueryResult<ItemCount> {
  return useSummary(
    browse.source.collectionId ? itemSearchRoutes.countInCollection : itemSearchRoutes.countOwn,
    browse,
    countOffline,
  );
}

export function useFacets(browse: Browse): UseQueryResult<Facets> {
  return useSummary(
    browse.source.collectionId ? itemSearchRoutes.facetsInCollection : itemSearchRoutes.facetsOwn,
    browse,
    facetsOffline,
  );
}
