import {
  COMMON_REASONS,
  MAX_STATED_REASON,
  TARGETS,
  type TargetKind,
} from '@vitrine/domain/safety/moderation';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice } from '@/components/ui/controls/chip';
import { TextField } from '@/components/ui/forms/text_field';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { Column } from '@/components/ui/layout/layout';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { announceSaved } from '@/hooks/feedback';
import { useDecideReport } from '@/hooks/moderation/use_moderation';
import { useSheetGuard } from '@/hooks/use_sheet_guard';
import { messageOf } from '@/utils/request_error';

export type Penalty = 'remove' | 'suspend';

interface Props {
  penalty: Penalty;
  reportId: string;
  handle: string;
  /** Left out once the thing has been removed. */
  targetKind?: TargetKind;
  onClose(): void;
}

const REASONS = Object.entries(COMMON_REASONS).map(([label, value]) => ({ label, value: String(value) }));
const DONE = { remove: 'Removed.', suspend: 'Suspended.', remove_and_suspend: 'Removed and suspended.' };
const SUSPENSION =
  'Hides all their content until you lift it, and cancels their listings, bids and unpaid orders.';

function PenaltyForm({ penalty, reportId, handle, targetKind, onClose }: Props): ReactNode {
  const decision = useDecideReport();
  const [reason, setReason] = useState('');
  const [both, setBoth] = useState(false);
  const [problem, setProblem] = useState<string>();
  useSheetGuard(reason !== '' && !REASONS.some(({ value }) => value === reason));
  const removal = targetKind && `${TARGETS[targetKind].removal} Nobody can undo this.`;
  const words =
    penalty === 'remove'
      ? { effect: removal, also: `Also suspend @${handle}`, alsoEffect: SUSPENSION, verb: 'Remove for good' }
      : { effect: SUSPENSION, also: 'Also remove it', alsoEffect: removal, verb: 'Suspend them' };

  async function decide(): Promise<void> {
    if (!reason.trim()) return setProblem('Pick a reason, or write one.');
    const action = both ? 'remove_and_suspend' : penalty;
    try {
      await decision.mutateAsync({ params: { id: reportId }, body: { action, reason } });
    } catch (error) {
      return setProblem(messageOf(error));
    }
    announceSaved(DONE[action]);
    onClose();
  }

  function changeReason(typed: string): void {
    setReason(typed);
    setProblem(undefined);
  }

  return (
    <Column>
      <Text>{words.effect}</Text>
      <ChipChoice label="Why" choices={REASONS} value={reason} onChange={changeReason} />
      <TextField
        multiline
        label="What they are told"
        hint="They never see the report, or who made it."
        value={reason}
        maxLength={MAX_STATED_REASON}
        error={problem}
        onChangeText={changeReason}
      />
      {targetKind && <ToggleRow label={words.also} hint={words.alsoEffect} value={both} onChange={setBoth} />}
      <Button
        needsNetwork
        variant="danger"
        label={both ? 'Remove and suspend' : words.verb}
        busy={decision.isPending}
        onPress={decide}
      />
    </Column>
  );
}

export function PenaltySheet(props: Props): ReactNode {
  const { penalty, handle, targetKind, onClose } = props;
  const title =
    penalty === 'remove' && targetKind ? `Remove this ${TARGETS[targetKind].noun}` : `Suspend @${handle}`;
  return (
    <Sheet open title={title} onClose={onClose}>
      <PenaltyForm {...props} />
    </Sheet>
  );
}
