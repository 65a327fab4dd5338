import type { ReactNode } from 'react';
import { CollectionForm } from '@/components/collections/arranging/collection_form';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useCollection } from '@/hooks/collections/use_collections';
import type { ScreenProps } from '@/types/screen_params';

export default function CollectionEditorScreen({ params }: ScreenProps<'CollectionEditor'>): ReactNode {
  const query = useCollection(params.id);
  const collection = shownData(query);
  if (!params.id || collection) return <CollectionForm key={params.id} collection={collection} />;
  return (
    <Screen editor title="Edit collection">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
