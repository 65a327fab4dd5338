import { targetNoun, type ModerationAction } from '@vitrine/domain/safety/moderation';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { handleOf } from '@/utils/handle_of';
import { PenaltySheet } from './penalty_sheet';

function describe({ action, targetKind, subject }: ModerationAction): string {
  const whom = handleOf(subject);
  const what = `${whom}'s ${targetKind === 'order' ? 'sale' : targetNoun(targetKind)}`;
  return {
    dismiss: `Dismissed a report of ${what}`,
    remove: `Removed ${what}`,
    suspend: `Suspended ${whom}`,
    lift: `Lifted ${whom}'s suspension`,
    refund: `Refunded ${what}`,
    release: `Settled ${what} in their favour`,
  }[action];
}

export function RecordRow({ entry }: { entry: ModerationAction }): ReactNode {
  const styles = useStyles();
  const [suspending, setSuspending] = useState(false);
  const { canSuspend, reportId, subject } = entry;
  return (
    <Row style={styles.row}>
      <Column grow gap="none">
        <Text weight="semibold">{describe(entry)}</Text>
        {entry.reason ? <Text size="small">“{entry.reason}”</Text> : null}
        <Text size="small" color="muted">
          By {handleOf(entry.moderator)} · {format(entry.createdAt, 'd MMM yyyy, HH:mm')}
        </Text>
      </Column>
      {canSuspend && (
        <Button compact needsNetwork variant="danger" label="Suspend" onPress={() => setSuspending(true)} />
      )}
      {suspending && reportId && subject && (
        <PenaltySheet
          penalty="suspend"
          reportId={reportId}
          handle={subject.handle}
          onClose={() => setSuspending(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.field },
}));
