import type { ReactNode } from 'react';
import { ItemEditor } from '@/components/collections/adding/item_editor';
import { discardQuestion } from '@/components/collections/adding/unsent_row';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { useMe } from '@/hooks/accounts/use_session';
import { useEditorDraft } from '@/hooks/collections/adding/use_editor_draft';
import { useOpenedItem } from '@/hooks/collections/item/use_opened_item';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { confirm } from '@/hooks/use_confirm';
import type { ScreenProps } from '@/types/screen_params';

export default function ItemEditorScreen({ params }: ScreenProps<'ItemEditor'>): ReactNode {
  const me = useMe();
  const collections = useCollectionsOf(me.id);
  const sourceId = params.id ?? params.duplicateOf;
  const source = useOpenedItem(sourceId);
  const item = shownData(source);
  // The collections only give defaults, so a draft does not wait for them past a first failure.
  const waiting = collections.isLoading && collections.failureCount === 0;
  const ready = !waiting && (!sourceId || item?.ownerId === me.id);
  const { draft, resumed, startOver, startNext } = useEditorDraft(params, item, ready);

  if (draft) {
    const askToStartOver = async (): Promise<unknown> =>
      (await confirm(discardQuestion('this draft'))) && startOver();
    const unasked = resumed && params.draft !== draft.id;
    return (
      <ItemEditor
        key={draft.id}
        draft={draft}
        onStartOver={unasked ? askToStartOver : undefined}
        onNext={startNext}
      />
    );
  }
  const notMine = (
    <EmptyState icon="lock" title="Not your item" message="Only its owner can change or duplicate it." />
  );
  return (
    <Screen editor title={params.id ? 'Edit item' : 'New item'}>
      {sourceId && item?.ownerId !== me.id ? <Loaded query={source}>{() => notMine}</Loaded> : <Skeleton />}
    </Screen>
  );
}
