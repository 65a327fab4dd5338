import type { Collection } from '@vitrine/domain/collections/collections';
import { chosenValues, SORTS } from '@vitrine/domain/collections/item_search';
import { use, useState, type ReactNode } from 'react';
import { ShareButton } from '@/components/sharing/share_button';
import { MoreButton, type MenuAction } from '@/components/ui/overlays/menu';
import { useTogglePin, useTrashCollection } from '@/hooks/collections/arranging/use_collection_changes';
import { OpenPage } from '@/hooks/collections/binder/open_page';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import type { Layout } from '@/hooks/collections/browsing/use_layout';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useNavigate } from '@/hooks/use_navigate';
import { ActionSheet } from '../arranging/action_sheet';
import { CombineSheet } from '../arranging/combine_sheet';
import { MergeSheet } from '../arranging/merge_sheet';
import { PresentationSheet } from '../binder/presentation_sheet';
import type { SharedView } from '@/hooks/sharing/share_subject';

interface Props {
  collection: Collection;
  browse: Browse;
  isOwner: boolean;
  layout: Layout;
}

/** The part of what is on screen that a link can carry, where it is not how the collection opens anyway. */
function sharedView(
  { collection, browse: { filters, sort, order }, layout }: Props,
  page: number,
): SharedView {
  if (layout.view === 'binder')
    return {
      view: collection.view === 'binder' ? undefined : 'binder',
      page: page > 1 ? String(page) : undefined,
    };
  const [tag, anotherTag] = chosenValues(filters, 'tag');
  const usual = SORTS[sort].ownerOnly || (sort === collection.sort && order === collection.sortOrder);
  return { tag: anotherTag ? undefined : tag, ...(!usual && { sort, order }) };
}

function ShareView(props: Props): ReactNode {
  return (
    <ShareButton target={{ collection: props.collection, view: sharedView(props, use(OpenPage).page) }} />
  );
}

export function CollectionActions(props: Props): ReactNode {
  const { collection, isOwner, layout } = props;
  const [presenting, setPresenting] = useState(false);
  const navigation = useNavigate();
  const { id, ownerId, mode, visibility, shareUrl } = collection;
  const safety = useSafetyActions({ targetKind: 'collection', targetId: id, userId: ownerId });
  const [merging, setMerging] = useState(false);
  const [combining, setCombining] = useState(false);
  const togglePin = useTogglePin(collection);
  const trashing = useTrashCollection(collection, () => navigation.popTo('Tabs', { screen: 'Profile' }));
  const key = shareUrl?.split('?key=')[1];
  // Neither a binder nor a desk's table has the heading that holds these.
  const mayLackHeading = layout.view !== 'grid';
  const ownerActions: (MenuAction | false)[] = [
    mayLackHeading && {
      label: 'Edit',
      icon: 'pencil',
      onPress: () => navigation.navigate('CollectionEditor', { id }),
    },
    mayLackHeading && {
      label: 'Stats',
      icon: 'chart-bar',
      onPress: () => navigation.push('Stats', { collectionId: id }),
    },
    mayLackHeading &&
      collection.followerCount > 0 && {
        label: 'Followers',
        icon: 'account-multiple-outline',
        onPress: () => navigation.push('CollectionFollowers', { id }),
      },
    {
      label: 'How it opens',
      hint: 'The view and order that visitors get first',
      icon: 'book-open-variant',
      onPress: () => setPresenting(true),
    },
    mode === 'for_sale' && {
      label: 'Set asking prices',
      hint: 'Type them down the list',
      icon: 'tag-outline',
      onPress: () => layout.show('list'),
    },
    visibility !== 'private' && {
      label: 'View as a visitor',
      icon: 'eye-outline',
      onPress: () => navigation.push('Collection', { id, as: 'visitor', ...(key && { key }) }),
    },
    {
      label: 'Add missing photos',
      icon: 'camera-plus-outline',
      onPress: () => navigation.navigate('NeedsPhoto', { collectionId: id }),
    },
    { label: 'Search all your items', icon: 'magnify', onPress: () => navigation.push('MyItems', {}) },
    { label: 'Do I own this?', icon: 'image-search-outline', onPress: () => navigation.navigate('OwnCheck') },
    {
      label: 'Import',
      icon: 'file-table-outline',
      onPress: () => navigation.navigate('Import', { collectionId: id }),
    },
    { label: 'Export', icon: 'download', onPress: () => navigation.navigate('Export', { collectionId: id }) },
    {
      label: collection.pinned ? 'Unpin' : 'Pin to your profile',
      icon: 'pin-outline',
      needsNetwork: true,
      onPress: togglePin,
    },
    {
      label: 'Combine identical items',
      icon: 'set-merge',
      needsNetwork: true,
      onPress: () => setCombining(true),
    },
    { label: 'Merge into another', icon: 'call-merge', needsNetwork: true, onPress: () => setMerging(true) },
    { label: 'Recent changes', icon: 'history', onPress: () => navigation.navigate('RecentChanges') },
    {
      label: 'Trash',
      icon: 'delete-restore',
      onPress: () => navigation.push('Trash', { collectionId: id }),
    },
    {
      label: 'Delete collection',
      icon: 'trash-can-outline',
      danger: true,
      needsNetwork: true,
      onPress: () => void trashing.start(),
    },
  ];
  const actions = isOwner ? ownerActions : safety;
  return (
    <>
      <ShareView {...props} />
      {actions.length > 0 && <MoreButton title={collection.name} actions={actions} />}
      {presenting && (
        <PresentationSheet
          collection={collection}
          onSaved={layout.show}
          onClose={() => setPresenting(false)}
        />
      )}
      {combining && <CombineSheet id={id} onClose={() => setCombining(false)} />}
      {merging && <MergeSheet source={collection} onClose={() => setMerging(false)} />}
      {trashing.error && (
        <ActionSheet title="Not deleted" request={trashing} onClose={trashing.dismissError} />
      )}
    </>
  );
}
