import type { Checklist, LooseSet } from '@vitrine/domain/checklists/checklists';
import { trackingRoutes } from '@vitrine/domain/checklists/routes';
import { fold, searchTexts } from '@vitrine/domain/collections/text_search';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KnownSets } from '@/components/checklists/known_sets';
import { LooseSetRow } from '@/components/checklists/loose_set_row';
import { aboutSet, SetRow } from '@/components/checklists/set_row';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Column } from '@/components/ui/layout/layout';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { useTrackedSets } from '@/hooks/checklists/use_sets';
import { useApiQuery } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { asOnePage } from '@/hooks/whole_list';
import { space } from '@/theme/theme';

const FEW_ENOUGH_TO_SCAN = 8;

type Line = { id: string; text: string } & ({ list: Checklist } | { set: LooseSet });

export default function SetsScreen(): ReactNode {
  const navigation = useNavigate();
  const [search, setSearch] = useState('');
  const tracked = useTrackedSets();
  const loose = useApiQuery(trackingRoutes.untracked, {}).data?.loose ?? [];
  const all: Line[] = [
    ...(tracked.data?.checklists ?? []).map((list) => ({
      id: list.id,
      text: fold(`${list.name} ${aboutSet(list)}`),
      list,
    })),
    ...loose.map((set) => ({ id: `${set.category} ${set.name} ${set.year}`, text: fold(set.name), set })),
  ];
  const lines = searchTexts(all, search);
  const firstLoose = lines.find((line) => 'set' in line);
  return (
    <Screen
      title="Sets"
      actions={
        <IconButton icon="star-outline" label="Wants" onPress={() => navigation.navigate('Wants', {})} />
      }
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label="Find a checklist"
            onPress={() => navigation.navigate('Checklists', {})}
          />
          <Button grow label="New checklist" onPress={() => navigation.navigate('ChecklistEditor', {})} />
        </>
      }
    >
      <PagedList
        query={asOnePage(tracked, () => lines)}
        header={
          <Column style={styles.header}>
            <KnownSets />
            {all.length > FEW_ENOUGH_TO_SCAN && (
              <SearchBox label="Search your sets" value={search} onChange={setSearch} />
            )}
          </Column>
        }
        render={(line) =>
          'list' in line ? (
            <SetRow list={line.list} />
          ) : (
            <Column gap="xs" style={line === firstLoose && styles.section}>
              {line === firstLoose && <SectionTitle>No checklist yet</SectionTitle>}
              <LooseSetRow key={line.id} set={line.set} />
            </Column>
          )
        }
        empty={
          search ? (
            <EmptyState
              icon="magnify"
              title="No set matches"
              message="Try fewer letters, or find its checklist below."
            />
          ) : (
            <EmptyState
              icon="format-list-checks"
              title="What are you collecting?"
              message="Track a set to see how far you are, what is missing, and who has it."
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.md }, section: { paddingTop: space.xl } });
