import type { ReactNode } from 'react';
import { Menu, type MenuAction } from '@/components/ui/overlays/menu';
import { useNavigate } from '@/hooks/use_navigate';

export function CreateMenu(sheet: { open: boolean; onClose(): void }): ReactNode {
  const { navigate } = useNavigate();
  const actions: MenuAction[] = [
    {
      label: 'Item',
      hint: 'Add a piece to a collection',
      icon: 'camera-plus',
      onPress: () => navigate('ItemEditor', {}),
    },
    {
      label: 'Many items',
      hint: 'From photos, or a binder page',
      icon: 'image-multiple',
      onPress: () => navigate('AddMany', {}),
    },
    {
      label: 'Import a spreadsheet',
      hint: 'Your own sheet, or another app’s export',
      icon: 'file-table-outline',
      needsNetwork: true,
      onPress: () => navigate('Import', {}),
    },
    {
      label: 'Collection',
      hint: 'For Sale or Display Only',
      icon: 'treasure-chest',
      needsNetwork: true,
      onPress: () => navigate('CollectionEditor', {}),
    },
    { label: 'Post', icon: 'post-outline', needsNetwork: true, onPress: () => navigate('PostComposer', {}) },
    {
      label: 'Story',
      icon: 'clock-plus-outline',
      needsNetwork: true,
      onPress: () => navigate('StoryCamera'),
    },
    { label: 'Listing', icon: 'gavel', needsNetwork: true, onPress: () => navigate('ListingEditor', {}) },
    { label: 'Go Live', icon: 'broadcast', needsNetwork: true, onPress: () => navigate('GoLive') },
    {
      label: 'Do I own this?',
      icon: 'image-search-outline',
      onPress: () => navigate('OwnCheck'),
    },
  ];
  return <Menu title="Create" actions={actions} {...sheet} />;
}
