import type { ReactNode } from 'react';
import { Menu } from '@/components/ui/overlays/menu';
import { useNavigate } from '@/hooks/use_navigate';

interface Props {
  collectionId: string;
  open: boolean;
  onClose(): void;
}

export function AddItemsMenu({ collectionId, ...menu }: Props): ReactNode {
  const navigation = useNavigate();
  return (
    <Menu
      {...menu}
      title="Add items"
      actions={[
        {
          label: 'One item',
          hint: 'With up to 10 photos',
          icon: 'camera-plus-outline',
          onPress: () => navigation.navigate('ItemEditor', { collectionId }),
        },
        {
          label: 'Many items',
          hint: 'Take or pick a run of photos, then name each one',
          icon: 'image-multiple-outline',
          onPress: () => navigation.navigate('AddMany', { collectionId }),
        },
        {
          label: 'Scan a page',
          hint: 'One photo of a binder page, cut into cards',
          icon: 'scan-helper',
          needsNetwork: true,
          onPress: () => navigation.navigate('ScanPage', { collectionId }),
        },
        {
          label: 'Import a spreadsheet',
          hint: 'From a CSV or Excel file',
          icon: 'file-table-outline',
          needsNetwork: true,
          onPress: () => navigation.navigate('Import', { collectionId }),
        },
      ]}
    />
  );
}
