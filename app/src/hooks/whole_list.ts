import type { UseQueryResult } from '@tanstack/react-query';
import type { PagedQuery } from './use_api';

/** Lets `PagedList` show a list that arrives whole. */
export function asOnePage<Data, Entry>(
  query: UseQueryResult<Data>,
  entriesOf: (data: Data) => Entry[],
): PagedQuery<Entry> {
  const { data, error, isPaused, refetch } = query;
  const onePage = { data: data && entriesOf(data), error, isPaused, refetch, hasNextPage: false };
  return onePage as unknown as PagedQuery<Entry>;
}
