import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import type { Choice } from '@/components/ui/controls/chip';
import { ErrorText } from '@/components/ui/forms/field';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { RadioList } from '@/components/ui/forms/radio_list';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useCollection } from '@/hooks/collections/use_collections';
import { useExport, type ExportKind } from '@/hooks/imports/use_exports';
import type { ScreenProps } from '@/types/screen_params';
import { messageOf } from '@/utils/request_error';

const KINDS: Choice<ExportKind>[] = [
  {
    value: 'zip',
    icon: 'folder-zip-outline',
    label: 'Archive with photos',
    hint: 'A ZIP to keep as a backup. Importing it brings your collections back.',
  },
  {
    value: 'xlsx',
    icon: 'file-table-outline',
    label: 'Excel workbook',
    hint: 'Edit many items at once, then import it again.',
  },
  { value: 'csv', icon: 'file-delimited-outline', label: 'CSV', hint: 'For other apps.' },
  {
    value: 'inventory',
    icon: 'printer-outline',
    label: 'Printable inventory',
    hint: 'Pictures, values and totals, for insurance.',
  },
];

export default function ExportScreen({ params: { collectionId } }: ScreenProps<'Export'>): ReactNode {
  const collection = useCollection(collectionId);
  const name = collectionId ? (collection.data?.name ?? 'This collection') : 'All collections';
  const [kind, setKind] = useState<ExportKind>('zip');
  const exporting = useExport(collectionId, name);
  const printing = kind === 'inventory';
  const footer = (
    <Button
      grow
      needsNetwork
      icon={printing ? 'printer-outline' : 'download'}
      label={printing ? 'Print or save as PDF' : 'Download'}
      busy={exporting.isPending}
      onPress={() => exporting.mutate(kind)}
    />
  );
  return (
    <Screen title="Export" footer={footer}>
      <Scroll>
        <SectionTitle>{name}</SectionTitle>
        <RadioList label="Format" labelHidden choices={KINDS} value={kind} onChange={setKind} />
        <Row>
          <Icon name="lock" size={18} color="muted" />
          <Column grow>
            <Text size="small" color="muted">
              Exports include your private details, such as what you paid and where you keep things.
              {!collectionId &&
                kind === 'zip' &&
                ' This archive also holds a copy of your Trash, posts, chats and orders.'}
            </Text>
          </Column>
        </Row>
        {exporting.error && <ErrorText message={messageOf(exporting.error)} />}
      </Scroll>
    </Screen>
  );
}
