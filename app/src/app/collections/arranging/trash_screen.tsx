import { TRASH_DAYS } from '@vitrine/domain/collections/collections';
import type { TrashKind } from '@vitrine/domain/collections/trash';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '@/components/collections/arranging/action_sheet';
import { TrashList } from '@/components/collections/arranging/trash_list';
import { useSelectionFrame } from '@/components/collections/arranging/use_selection_frame';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Segments } from '@/components/ui/controls/segments';
import { Text } from '@/components/ui/text';
import { useBulk } from '@/hooks/collections/arranging/use_bulk';
import { usePicks, type Picked } from '@/hooks/collections/arranging/use_picks';
import { confirmErasing, useTrash, useTrashCounts } from '@/hooks/collections/arranging/use_trash';
import { useCollection } from '@/hooks/collections/use_collections';
import { useDebounced } from '@/hooks/use_debounced';
import { narrow, space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

export default function TrashScreen({ params }: ScreenProps<'Trash'>): ReactNode {
  const collectionId = params?.collectionId;
  const home = useCollection(collectionId).data;
  const [text, setText] = useState('');
  const [chosenKind, setChosenKind] = useState<TrashKind>();
  const filters = { q: useDebounced(text.trim(), 150) || undefined, collectionId };
  const counts = useTrashCounts(filters);
  const { item: items = 0, collection: collections = 0 } = counts.data ?? {};
  const { addAll, ...picks } = usePicks(filters);
  const showsCollections = collections > 0 && !picks.ids && (chosenKind === 'collection' || items === 0);
  const kind = showsCollections ? 'collection' : 'item';
  const query = useTrash(counts.data && kind, filters);
  const bulk = useBulk(picks.end);
  const selecting = useSelectionFrame({
    ...picks,
    selectingAll: counts.isPlaceholderData,
    selectAll: () => addAll(items),
  });

  function footer({ size, request }: Picked): ReactNode {
    const look = { grow: true, compact: true, needsNetwork: true, disabled: size === 0 || bulk.busy };
    const erase = async (): Promise<void> => {
      if (await confirmErasing(countOf(size, 'item'))) bulk.apply({ ...request, action: 'erase' });
    };
    return (
      <>
        <Button {...look} variant="danger" label="Delete for good" onPress={erase} />
        <Button
          {...look}
          icon="restore"
          label="Restore"
          busy={bulk.busy}
          onPress={() => bulk.apply({ ...request, action: 'restore' })}
        />
      </>
    );
  }

  return (
    <Screen
      title="Trash"
      actions={
        items > 0 && (
          <IconButton
            icon="checkbox-multiple-marked-outline"
            label="Select items"
            onPress={picks.selectNone}
          />
        )
      }
      footer={picks.ids && footer(picks.ids)}
      {...selecting}
    >
      {(items + collections > 0 || text !== '' || counts.isPlaceholderData) && (
        <Column gap="sm" style={[narrow, styles.top]}>
          <SearchBox label="Search the Trash" value={text} onChange={setText} />
          <Text size="caption" color="muted">
            {home ? `${countOf(items, 'item')} from ${home.name}. ` : ''}Each is deleted for good after{' '}
            {TRASH_DAYS} days.
          </Text>
          {!collectionId && !picks.ids && (
            <Segments<TrashKind>
              value={kind}
              onChange={setChosenKind}
              choices={[
                { value: 'item' as const, label: countOf(items, 'item'), size: items },
                {
                  value: 'collection' as const,
                  label: countOf(collections, 'collection'),
                  size: collections,
                },
              ].filter(({ size }) => size > 0)}
            />
          )}
        </Column>
      )}
      <Loaded query={counts}>
        {() => <TrashList query={query} searching={filters.q !== undefined} picks={picks} bulk={bulk} />}
      </Loaded>
      {bulk.error && <ActionSheet title="Nothing was changed" request={bulk} onClose={bulk.dismissError} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: space.lg, paddingTop: space.lg } });
