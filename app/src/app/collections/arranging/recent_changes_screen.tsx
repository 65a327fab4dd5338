import { UNDO_HOURS, type PastAction } from '@vitrine/domain/collections/bulk';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column, Row } from '@/components/ui/layout/layout';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useUndo } from '@/hooks/collections/arranging/use_bulk';
import { usePastActions } from '@/hooks/collections/arranging/use_collection_changes';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const PROMISE = `Moves, merges and changes to many items can be undone for ${UNDO_HOURS} hours. Whatever you edited since is kept.`;

export default function RecentChangesScreen(): ReactNode {
  const styles = useStyles();
  const query = usePastActions();
  const { undo, pendingId } = useUndo();
  const render = ({ id, description, undone, createdAt }: PastAction): ReactNode => (
    <Row gap="md" testID="past-action" style={styles.row}>
      <Column gap="none" grow>
        <Text weight="semibold" color={undone ? 'muted' : 'text'} numberOfLines={3}>
          {description}
        </Text>
        <Text size="small" color="muted">
          {format(createdAt, 'EEEE, p')}
          {undone && ' · Undone'}
        </Text>
      </Column>
      {!undone && (
        <Button
          compact
          needsNetwork
          variant="secondary"
          icon="undo"
          label="Undo"
          busy={pendingId === id}
          disabled={pendingId !== undefined}
          onPress={() => undo(id)}
        />
      )}
    </Row>
  );
  const header = (
    <Text size="small" color="muted" style={styles.header}>
      {PROMISE}
    </Text>
  );
  return (
    <Screen title="Recent changes">
      <PagedList
        query={query}
        render={render}
        header={query.data?.length ? header : undefined}
        empty={<EmptyState icon="history" title="Nothing to undo" message={PROMISE} />}
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingTop: space.lg, paddingBottom: space.xs },
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
}));
