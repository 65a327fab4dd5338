import { targetNoun, type Decision, type QueuedReport, TARGETS } from '@vitrine/domain/safety/moderation';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Menu } from '@/components/ui/overlays/menu';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useDecideReport } from '@/hooks/moderation/use_moderation';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { CaseCard } from './case_card';
import { ReportedContent } from './reported_content';

const DONE: Record<Decision['action'], string> = {
  dismiss: 'Dismissed.',
  remove: 'Removed.',
  suspend: 'Suspended.',
  remove_and_suspend: 'Removed and suspended.',
};

export function ReportCard({ report }: { report: QueuedReport }): ReactNode {
  const { id, targetKind, targetId, author, reporter } = report;
  const { navigate } = useNavigate();
  const decision = useDecideReport();
  const [suspending, setSuspending] = useState(false);
  const noun = targetNoun(targetKind);

  async function decide(action: Decision['action']): Promise<void> {
    const warning = {
      title: `Remove this ${noun}?`,
      message: `${TARGETS[targetKind].removal} Nobody can undo this.`,
      action: 'Remove for good',
      danger: true,
    };
    if ((action === 'remove' || action === 'remove_and_suspend') && !(await confirm(warning))) return;
    await decision
      .mutateAsync({ params: { id }, body: { action } })
      .then(() => announceSaved(DONE[action]), announceError);
  }

  const each = { grow: true, compact: true, needsNetwork: true, disabled: decision.isPending };
  return (
    <CaseCard
      kind={noun.toUpperCase()}
      since={report.createdAt}
      complainant={`Reported by @${reporter.handle}`}
      complaint={report.reason}
      actions={
        <>
          <Button {...each} variant="secondary" label="Dismiss" onPress={() => decide('dismiss')} />
          <Button {...each} variant="danger" label="Remove" onPress={() => decide('remove')} />
          {!report.authorSuspended && (
            <Button {...each} variant="danger" label="Suspend" onPress={() => setSuspending(true)} />
          )}
        </>
      }
    >
      <ReportedContent report={report} />
      {targetKind === 'live' && (
        <Button
          compact
          variant="secondary"
          label="Watch"
          onPress={() => navigate('Live', { id: targetId })}
        />
      )}
      <Menu
        open={suspending}
        title={`Suspend @${author.handle}`}
        onClose={() => setSuspending(false)}
        actions={[
          {
            label: 'Suspend only',
            hint: 'Hides all their content until you lift it, and cancels their listings, bids and unpaid orders.',
            icon: 'account-lock-outline',
            onPress: () => void decide('suspend'),
          },
          {
            label: 'Suspend and remove',
            hint: `The same, and this ${noun} does not come back.`,
            icon: 'trash-can-outline',
            danger: true,
            onPress: () => void decide('remove_and_suspend'),
          },
        ]}
      />
    </CaseCard>
  );
}
