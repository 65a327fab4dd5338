import type { Collection } from '@vitrine/domain/collections/collections';
import { chosenValues, SORTS } from '@vitrine/domain/collections/item_search';
import { useState, type ReactNode } from 'react';
import { ShareButton } from '@/components/sharing/share_button';
import { MoreButton, type MenuAction } from '@/components/ui/overlays/menu';
import { useTogglePin, useTrashCollection } from '@/hooks/collections/arranging/use_collection_changes';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import { useLayout } from '@/hooks/collections/browsing/use_layout';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useNavigate } from '@/hooks/use_navigate';
import { ActionSheet } from '../arranging/action_sheet';
import { MergeSheet } from '../arranging/merge_sheet';

interface Props {
  collection: Collection;
  browse: Browse;
  isOwner: boolean;
}

/** The part of what is on screen that a link can carry. */
function sharedView({ filters, sort, order }: Browse): { tag?: string; sort?: string; order?: string } {
  const [tag, anotherTag] = chosenValues(filters, 'tag');
  const usual = SORTS[sort].ownerOnly || (sort === 'added' && order === SORTS.added.usualOrder);
  return { tag: anotherTag ? undefined : tag, ...(!usual && { sort, order }) };
}

export function CollectionActions({ collection, browse, isOwner }: Props): ReactNode {
  const navigation = useNavigate();
  const { id, ownerId, mode, visibility, shareUrl } = collection;
  const safety = useSafetyActions({ targetKind: 'collection', targetId: id, userId: ownerId });
  const [merging, setMerging] = useState(false);
  const togglePin = useTogglePin(collection);
  const trashing = useTrashCollection(collection, () => navigation.popTo('Tabs', { screen: 'Profile' }));
  const key = shareUrl?.split('?key=')[1];
  const ownerActions: (MenuAction | false)[] = [
    mode === 'for_sale' && {
      label: 'Set asking prices',
      hint: 'Type them down the list',
      icon: 'tag-outline',
      onPress: () => useLayout.setState({ columns: 1 }),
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
      <ShareButton target={{ collection, view: sharedView(browse) }} />
      {actions.length > 0 && <MoreButton title={collection.name} actions={actions} />}
      {merging && <MergeSheet source={collection} onClose={() => setMerging(false)} />}
      {trashing.error && (
        <ActionSheet title="Not deleted" request={trashing} onClose={trashing.dismissError} />
      )}
    </>
  );
}
