import { targetNoun, type QueuedReport } from '@vitrine/domain/safety/moderation';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useDecideReport } from '@/hooks/moderation/use_moderation';
import { useNavigate } from '@/hooks/use_navigate';
import { CaseCard } from './case_card';
import { PenaltySheet, type Penalty } from './penalty_sheet';
import { ReportedContent } from './reported_content';

export function ReportCard({ report }: { report: QueuedReport }): ReactNode {
  const { id, targetKind, targetId, author, reporter } = report;
  const { navigate } = useNavigate();
  const decision = useDecideReport();
  const [penalty, setPenalty] = useState<Penalty>();
  const noun = targetNoun(targetKind);

  function dismiss(): Promise<void> {
    return decision
      .mutateAsync({ params: { id }, body: { action: 'dismiss' } })
      .then(() => announceSaved('Dismissed.'), announceError);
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
          <Button {...each} variant="secondary" label="Dismiss" onPress={dismiss} />
          <Button {...each} variant="danger" label="Remove" onPress={() => setPenalty('remove')} />
          {!report.authorSuspended && (
            <Button {...each} variant="danger" label="Suspend" onPress={() => setPenalty('suspend')} />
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
      {penalty && (
        <PenaltySheet
          penalty={penalty}
          reportId={id}
          handle={author.handle}
          targetKind={targetKind}
          onClose={() => setPenalty(undefined)}
        />
      )}
    </CaseCard>
  );
}
