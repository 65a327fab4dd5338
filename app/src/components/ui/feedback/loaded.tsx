import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isRefusal, messageOf } from '@/utils/request_error';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from './empty_state';
import { Skeleton, type SkeletonShape } from './skeleton';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch(): unknown };

/** What is cached is shown through a lost connection, but not once the server refuses it. */
export function shownData<Data>(query: Query<Data>): Data | undefined {
  return isRefusal(query.error) ? undefined : query.data;
}

interface Props<Data> {
  query: Query<Data>;
  skeleton?: SkeletonShape;
  children(data: Data): ReactNode;
}

/** A query's skeleton, its error with Retry, or its data. */
export function Loaded<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const data = shownData(query);
  if (data !== undefined) return children(data);
  if (!query.error && query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Not saved on this device"
        message="This will load when you are back online."
      />
    );
  }
  if (!query.error) return <Skeleton shape={skeleton} />;
  const refused = isRefusal(query.error);
  const badLink = isRefusal(query.error) && query.error.body.fields?.id !== undefined;
  return (
    <EmptyState
      icon={refused ? 'eye-off-outline' : 'alert-circle-outline'}
      title={refused ? 'Not available' : 'That did not load'}
      message={badLink ? 'This link is not complete. Ask for it again.' : messageOf(query.error)}
    >
      <Button variant="secondary" icon="refresh" label="Retry" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
