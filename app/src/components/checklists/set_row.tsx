import { isComplete, progressText, type Checklist } from '@vitrine/domain/checklists/checklists';
import type { Category } from '@vitrine/domain/core/categories';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/controls/tappable';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Text } from '@/components/ui/text';
import { KIND_ICONS } from '@/const/kind_icons';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';

export function KindPlate({ category, complete }: { category: Category; complete?: boolean }): ReactNode {
  const { colors, kindColors } = useTheme();
  const styles = useStyles();
  const { fill, edge } = complete ? { fill: colors.gold, edge: colors.trim } : kindColors[category];
  return (
    <View style={[styles.plate, { backgroundColor: fill, borderColor: edge }]}>
      <Icon name={complete ? 'trophy' : KIND_ICONS[category]} color={complete ? 'onGold' : 'text'} />
    </View>
  );
}

export function aboutSet({ game, code, year }: Checklist): string {
  return [game, code, year].filter(Boolean).join(' · ');
}

/** A set with a collector's progress: one's own, or that of `userId`. */
export function SetRow({ list, userId }: { list: Checklist; userId?: string }): ReactNode {
  const navigation = useNavigate();
  const styles = useStyles();
  const state = isComplete(list) ? 'Complete' : `${formatCount(list.total - list.owned)} to go`;
  return (
    <Tappable label={null} onPress={() => navigation.push('Set', { id: list.id, ...(userId && { userId }) })}>
      <Row gap="md" style={styles.row}>
        <KindPlate category={list.category} complete={isComplete(list)} />
        <Column gap="xs" grow>
          <Row spread>
            <Text weight="bold" numberOfLines={2} style={styles.name}>
              {list.name}
            </Text>
            <Text size="small" weight="semibold">
              {progressText(list)}
            </Text>
          </Row>
          <View aria-hidden>
            <ProgressBar label={list.name} done={list.owned / (list.total || 1)} />
          </View>
          <Text size="caption" color="muted" numberOfLines={1}>
            {[state, list.updateWaiting && 'Changes to review', aboutSet(list)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </Tappable>
  );
}

/** A checklist as one to choose. */
export function ChecklistRow({ list, onPress }: { list: Checklist; onPress?(): void }): ReactNode {
  const navigation = useNavigate();
  const facts = [
    aboutSet(list),
    list.owned > 0 ? `You have ${progressText(list)}` : countOf(list.total, 'piece'),
    list.trackerCount > 0 && list.shared && `${formatCount(list.trackerCount)} tracking`,
    list.maker && list.shared && `by @${list.maker.handle}`,
  ];
  return (
    <ListRow
      label={list.name}
      labelLines={2}
      hint={facts.filter(Boolean).join(' · ')}
      leading={<KindPlate category={list.category} />}
      trailing={
        <>
          {!list.shared && <Icon name="lock" size={16} label="Not shared" />}
          {list.tracked && <Icon name="check-circle" size={20} color="success" label="Tracked" />}
        </>
      }
      onPress={onPress ?? (() => navigation.push('Set', { id: list.id }))}
    />
  );
}

const useStyles = createStyles((colors) => ({
  plate: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderWidth: BORDER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  name: { flex: 1 },
}));
