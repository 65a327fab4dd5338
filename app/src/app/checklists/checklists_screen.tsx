import type { Checklist } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes, trackingRoutes } from '@vitrine/domain/checklists/routes';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KnownSets } from '@/components/checklists/known_sets';
import { ChecklistRow } from '@/components/checklists/set_row';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Column } from '@/components/ui/layout/layout';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation, useApiPages } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

export default function ChecklistsScreen({ params }: ScreenProps<'Checklists'>): ReactNode {
  const navigation = useNavigate();
  const { spelling, category } = params;
  const [search, setSearch] = useState(params.q ?? '');
  const q = useDebounced(search.trim(), 200) || undefined;
  const lists = useApiPages(checklistRoutes.list, { query: { q, category } }, { keepPrevious: true });
  const spell = useApiMutation(trackingRoutes.spell);

  async function mean({ id, name, spellings }: Checklist, own: string): Promise<void> {
    await spell.mutateAsync({ params: { id }, body: { spellings: [...spellings, own] } });
    announceSaved(`“${own}” now means ${name}.`);
    navigation.replace('Set', { id });
  }
  return (
    <Screen title="Checklists">
      <PagedList
        query={lists}
        header={
          <Column style={styles.header}>
            {spelling ? <Text weight="bold">Which set do your items call “{spelling}”?</Text> : <KnownSets />}
            <SearchBox label="Search by name, code or game" value={search} onChange={setSearch} />
          </Column>
        }
        render={(list) => (
          <ChecklistRow
            list={list}
            onPress={spelling ? () => mean(list, spelling).catch(announceError) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="format-list-checks"
            title={q ? 'No checklist matches' : 'No checklists yet'}
            message="Make one from a range, pasted lines, a collection or a file."
          >
            <Button
              label="New checklist"
              onPress={() =>
                navigation.navigate('ChecklistEditor', {
                  name: spelling ?? search,
                  ...(category && { category }),
                })
              }
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.md } });
