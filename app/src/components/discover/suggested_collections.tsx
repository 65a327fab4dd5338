import type { SuggestedCollection } from '@vitrine/domain/social/suggestions';
import type { ReactNode } from 'react';
import { CollectionTile } from '@/components/collections/collection_tile';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { TitledShelf } from '@/components/ui/layout/titled_shelf';

export default function SuggestedCollections({
  collections,
}: {
  collections: SuggestedCollection[];
}): ReactNode {
  return (
    <TitledShelf
      title="Collections with your sets"
      entries={collections}
      render={(collection) => (
        <Column gap="xs">
          <CollectionTile collection={collection} caption={collection.owner.handle} />
          <Text size="caption" color="muted" numberOfLines={3}>
            {collection.reason}
          </Text>
        </Column>
      )}
    />
  );
}
