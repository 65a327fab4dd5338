import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { PhotoRun } from '@/components/collections/adding/photo_run';
import { CollectionSelect } from '@/components/collections/collection_select';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { useRunCollection } from '@/hooks/collections/adding/use_run_collection';
import type { ScreenProps } from '@/types/screen_params';

export default function AddManyScreen({ params }: ScreenProps<'AddMany'>): ReactNode {
  const { loading, id, name, homeless, choose } = useRunCollection(params.collectionId);
  const picker = <CollectionSelect value={id} onChange={choose} />;
  if (!loading && id)
    return (
      <PhotoRun key={id} title={name ? `Add to ${name}` : 'Add many'} collectionId={id} picker={picker} />
    );
  return (
    <Screen editor title="Add many">
      {loading ? (
        <Skeleton />
      ) : (
        <Scroll>
          <EmptyState
            icon="image-multiple"
            title={homeless > 0 ? `Where do ${countOf(homeless, 'item')} go?` : 'Where do they go?'}
            message="Choose a collection. Each photo then becomes an item, for a title and one tap."
          />
          {picker}
        </Scroll>
      )}
    </Screen>
  );
}
