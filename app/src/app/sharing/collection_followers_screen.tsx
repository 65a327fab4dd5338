import type { Collection } from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import { PersonRow } from '@/components/people/person_row';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { useCollection } from '@/hooks/collections/use_collections';
import { useAudience, useRemoveFollower } from '@/hooks/sharing/use_audience';
import type { ScreenProps } from '@/types/screen_params';

function Followers({ collection }: { collection: Collection }): ReactNode {
  const remove = useRemoveFollower(collection);
  return (
    <PagedList
      query={useAudience('followers', collection.id)}
      render={(person) => (
        <PersonRow person={person}>
          <Button compact needsNetwork variant="secondary" label="Remove" onPress={() => remove(person)} />
        </PersonRow>
      )}
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title="No followers yet"
          message={`Share ${collection.name}. Only you see who follows it.`}
        />
      }
    />
  );
}

export default function CollectionFollowersScreen({ params }: ScreenProps<'CollectionFollowers'>): ReactNode {
  return (
    <Screen title="Followers">
      <Loaded query={useCollection(params.id)} skeleton="rows">
        {(collection) => <Followers collection={collection} />}
      </Loaded>
    </Screen>
  );
}
