import type { Collection } from '@vitrine/domain/collections/collections';
import { formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { SharedChecklists } from '@/components/checklists/shared_checklists';
import { CollectionTile } from '@/components/collections/collection_tile';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { useShelves } from '@/hooks/discover/use_discover';
import { useFollowedCollections } from '@/hooks/sharing/use_collection_follows';
import { SuggestedCollectors } from './suggested_collectors';
import { TitledShelf } from '@/components/ui/layout/titled_shelf';

export function tileWithOwner(collection: Collection & { newItemCount?: number }): ReactNode {
  const { owner, newItemCount } = collection;
  return (
    <CollectionTile
      collection={collection}
      caption={owner.handle}
      news={newItemCount ? `${formatCount(newItemCount)} new` : undefined}
    />
  );
}

export function DiscoverShelves(): ReactNode {
  const followed = useFollowedCollections();
  return (
    <>
      <SuggestedCollectors />
      <Loaded query={followed} skeleton="tiles">
        {(collections) => (
          <TitledShelf
            title="Collections you follow"
            entries={[...collections].sort((a, b) => Math.sign(b.newItemCount) - Math.sign(a.newItemCount))}
            render={tileWithOwner}
            onEndReached={() => void followed.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </Loaded>
      <SharedChecklists />
      <Loaded query={useShelves()} skeleton="tiles">
        {({ fresh, popular }) => (
          <>
            <TitledShelf title="Fresh in your interests" entries={fresh} render={tileWithOwner} />
            <TitledShelf title="Popular in your interests" entries={popular} render={tileWithOwner} />
            {fresh.length === 0 && (
              <EmptyState
                icon="compass-outline"
                title="Nothing in your interests yet"
                message="Search above, or add more interests in your profile."
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
