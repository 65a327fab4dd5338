import type { Checklist } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes } from '@vitrine/domain/checklists/routes';
import { keysOf } from '@vitrine/domain/core/records';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EntryGrid } from '@/components/checklists/entry_grid';
import { Notice } from '@/components/checklists/notice';
import {
  TickButton,
  TickingFooter,
  TrackButton,
  WantMissingButton,
} from '@/components/checklists/set_footer';
import { SetNews, SetProgress } from '@/components/checklists/set_heading';
import { SetMenu } from '@/components/checklists/set_menu';
import { ShareProgress } from '@/components/checklists/share_progress';
import { ChipChoice } from '@/components/ui/controls/chip';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Column } from '@/components/ui/layout/layout';
import { Screen } from '@/components/ui/layout/screen';
import { useMe } from '@/hooks/accounts/use_session';
import { useChecklist } from '@/hooks/checklists/use_sets';
import { useTicking } from '@/hooks/checklists/use_ticking';
import { usePerson } from '@/hooks/people/use_people';
import { useApiQuery } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

const SHOW_LABELS = { all: 'All', missing: 'Missing', owned: 'Have', spares: 'Spares' };

function WhoseProgress({ id, userId }: { id: string; userId: string }): ReactNode {
  const navigation = useNavigate();
  const handle = usePerson(userId).data?.handle;
  return (
    <Notice
      icon="account-outline"
      lead={handle ? `This is what @${handle} shows.` : 'This is what they show.'}
      rest="See your own"
      onPress={() => navigation.push('Set', { id })}
    />
  );
}

function SetView({ list, userId, asked }: { list: Checklist; userId?: string; asked?: string }): ReactNode {
  const navigation = useNavigate();
  const { id } = list;
  const ticking = useTicking(id);
  const usual = useOnline() || userId ? 'all' : 'missing';
  // While ticking, every slot stays where the finger expects it.
  const show = ticking.into ? 'all' : (keysOf(SHOW_LABELS).find((value) => value === asked) ?? usual);
  const [withVariants, setWithVariants] = useState(false);
  const variants = withVariants || list.withVariants.total === list.total;
  const summary = useApiQuery(
    checklistRoutes.summary,
    userId ? null : { params: { id }, query: { variants } },
    { keepPrevious: true },
  ).data;

  const { owned, total } = variants ? list.withVariants : list;
  const counts = { all: undefined, missing: total - owned, owned, spares: summary?.spares };
  const choices = keysOf(SHOW_LABELS).map((value) => {
    const count = counts[value];
    return {
      value,
      label: count === undefined ? SHOW_LABELS[value] : `${SHOW_LABELS[value]} ${formatCount(count)}`,
    };
  });

  function footer(): ReactNode {
    if (ticking.into) return <TickingFooter ticking={ticking} />;
    if (!list.tracked) return <TrackButton id={id} />;
    if (userId || owned === total) return null;
    return (
      <>
        <TickButton onStart={ticking.start} />
        <WantMissingButton list={list} summary={summary} variants={variants} />
      </>
    );
  }
  const header = (
    <Column gap="md" style={styles.header}>
      <SetProgress list={list} withVariants={withVariants} onVariants={setWithVariants} />
      {userId && <WhoseProgress id={id} userId={userId} />}
      {!userId && !ticking.into && <SetNews list={list} summary={summary} variants={variants} />}
      {!ticking.into && (
        <ChipChoice
          label="Show"
          labelHidden
          choices={choices}
          value={show}
          onChange={(value) => navigation.setParams({ show: value })}
        />
      )}
    </Column>
  );
  return (
    <Screen
      title={list.name}
      actions={
        !userId && (
          <>
            <ShareProgress list={list} />
            <SetMenu list={list} variants={variants} />
          </>
        )
      }
      footer={footer()}
    >
      <EntryGrid {...{ list, userId, show, variants, ticking, header }} />
    </Screen>
  );
}

export default function SetScreen({ params }: ScreenProps<'Set'>): ReactNode {
  const userId = params.userId === useMe().id ? undefined : params.userId;
  const query = useChecklist(params.id, userId);
  const list = shownData(query);
  if (list) return <SetView key={list.id} list={list} userId={userId} asked={params.show} />;
  return (
    <Screen title="Set">
      <Loaded query={query} skeleton="page">
        {() => null}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.sm } });
