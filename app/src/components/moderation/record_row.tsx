import { targetNoun, type ModerationAction } from '@vitrine/domain/safety/moderation';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { handleOf } from '@/utils/handle_of';

function describe({ action, targetKind, subject }: ModerationAction): string {
  const whom = handleOf(subject);
  const what = `${whom}'s ${targetKind === 'order' ? 'sale' : targetNoun(targetKind)}`;
  return {
    dismiss: `Dismissed a report of ${what}`,
    remove: `Removed ${what}`,
    suspend: `Suspended ${whom}`,
    lift: `Lifted ${whom}'s suspension`,
    refund: `Refunded ${what}`,
    release: `Paid out ${what}`,
  }[action];
}

export function RecordRow({ entry }: { entry: ModerationAction }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="none" style={styles.row}>
      <Text weight="semibold">{describe(entry)}</Text>
      {entry.reason ? <Text size="small">“{entry.reason}”</Text> : null}
      <Text size="small" color="muted">
        By {handleOf(entry.moderator)} · {format(entry.createdAt, 'd MMM yyyy, HH:mm')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.field },
}));
