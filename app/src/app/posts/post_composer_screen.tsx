import type { ReactNode } from 'react';
import { PostForm } from '@/components/posts/post_form';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useCollection, useItem } from '@/hooks/collections/use_collections';
import type { ScreenProps } from '@/types/screen_params';

export default function PostComposerScreen({ params }: ScreenProps<'PostComposer'>): ReactNode {
  const item = useItem(params.itemId);
  const collection = useCollection(item.data?.collectionId ?? params.collectionId);
  const awaited =
    params.itemId && !item.data
      ? item
      : (params.itemId ?? params.collectionId) && !collection.data && collection;
  if (!awaited) return <PostForm item={item.data} collection={collection.data} />;
  return (
    <Screen editor title="New post">
      <Loaded<unknown> query={awaited} skeleton="page">
        {() => null}
      </Loaded>
    </Screen>
  );
}
