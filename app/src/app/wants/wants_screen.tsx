import { listExportRoutes } from '@vitrine/domain/checklists/routes';
import { keysOf } from '@vitrine/domain/core/records';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WantsFileButton } from '@/components/imports/list_file_buttons';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Screen } from '@/components/ui/layout/screen';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Sheet } from '@/components/ui/overlays/sheet';
import { ClosedWants } from '@/components/wants/closed_wants';
import { Sellers, Wanters } from '@/components/wants/match_lists';
import { WantForm } from '@/components/wants/want_form';
import { WantList } from '@/components/wants/want_list';
import { aboutWant } from '@/components/wants/want_row';
import { useMe } from '@/hooks/accounts/use_session';
import { listActions } from '@/hooks/checklists/list_actions';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { useAllWants } from '@/hooks/wants/use_wants';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

export default function WantsScreen({ params }: ScreenProps<'Wants'>): ReactNode {
  const navigation = useNavigate();
  const { handle } = useMe();
  const wants = useAllWants().data?.wants ?? [];
  const [sheet, setSheet] = useState<'new' | 'closed'>();
  const close = (): void => setSheet(undefined);
  const showTab = (tab: string): void => navigation.setParams({ tab });
  function showList(): void {
    close();
    showTab('list');
  }

  const labels = {
    sellers: 'Who has them',
    list: `My list ${formatCount(wants.length)}`,
    wanters: 'Who wants mine',
  };
  const usual = useOnline() ? 'sellers' : 'list';
  const tab = keysOf(labels).find((value) => value === params.tab) ?? usual;
  const header = (
    <ChipChoice
      label="Show"
      labelHidden
      choices={choicesOf(labels)}
      value={tab}
      onChange={showTab}
      style={styles.tabs}
    />
  );
  const noWants = (
    <EmptyState
      icon="star-outline"
      title="No wants yet"
      message="Want what a set lacks, or name a piece. You are told when someone sells it."
    >
      <Button label="Name a piece" onPress={() => setSheet('new')} />
      <Button variant="secondary" label="Go to my sets" onPress={() => navigation.navigate('Sets')} />
    </EmptyState>
  );
  const noSellers = (
    <EmptyState
      icon="storefront-outline"
      title="Nobody sells them yet"
      message="You get an alert when one of your wants goes on sale."
    />
  );
  const pocketList = {
    noun: 'wants',
    title: `Wanted by @${handle}`,
    lines: () => wants.map((want) => [want.title, aboutWant(want)].filter(Boolean).join(' · ')),
    exportPath: listExportRoutes.wants.path,
  };
  return (
    <Screen
      title="Wants"
      actions={
        <>
          <IconButton icon="plus" label="New want" onPress={() => setSheet('new')} />
          <MoreButton
            title="Wants"
            actions={[
              ...(wants.length > 0 ? listActions(pocketList) : []),
              { label: 'Lately closed', icon: 'history', onPress: () => setSheet('closed') },
            ]}
          />
        </>
      }
    >
      {tab === 'sellers' && (
        <Sellers outOf={wants.length} header={header} empty={wants.length > 0 ? noSellers : noWants} />
      )}
      {tab === 'list' && <WantList header={header} empty={noWants} />}
      {tab === 'wanters' && <Wanters header={header} />}
      <Sheet open={sheet === 'new'} title="New want" onClose={close}>
        <WantForm onDone={showList} />
        <WantsFileButton onDone={showList} />
      </Sheet>
      <Sheet open={sheet === 'closed'} title="Lately closed" onClose={close}>
        <ClosedWants />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingVertical: space.sm } });
