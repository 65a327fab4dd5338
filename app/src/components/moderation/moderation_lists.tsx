import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import {
  useDisputes,
  useModerationRecord,
  useReportQueue,
  useSuspensions,
} from '@/hooks/moderation/use_moderation';
import { DisputeCard } from './dispute_card';
import { RecordRow } from './record_row';
import { ReportCard } from './report_card';
import { SuspendedRow } from './suspended_row';

// Lists recycle their rows. The keys keep one case's open menu or playback from passing to the next.

export function ReportQueue(): ReactNode {
  return (
    <PagedList
      query={useReportQueue()}
      render={(report) => <ReportCard key={report.id} report={report} />}
      empty={
        <EmptyState
          icon="flag-outline"
          title="No open reports"
          message="New ones come here, oldest first. Those about you go to other moderators."
        />
      }
    />
  );
}

export function DisputeQueue(): ReactNode {
  return (
    <PagedList
      query={useDisputes()}
      render={(order) => <DisputeCard key={order.id} order={order} />}
      empty={
        <EmptyState
          icon="scale-balance"
          title="No disputed orders"
          message="When a buyer opens a problem, its payout waits here for your decision."
        />
      }
    />
  );
}

export function SuspensionList(): ReactNode {
  return (
    <PagedList
      query={useSuspensions()}
      render={(person) => <SuspendedRow key={person.id} person={person} />}
      empty={
        <EmptyState
          icon="account-lock-outline"
          title="Nobody is suspended"
          message="Suspend an account from a report, and lift the suspension here."
        />
      }
    />
  );
}

export function ModerationRecord(): ReactNode {
  return (
    <PagedList
      query={useModerationRecord()}
      render={(entry) => <RecordRow key={entry.id} entry={entry} />}
      empty={
        <EmptyState
          icon="history"
          title="No decisions yet"
          message="What each moderator decides is listed here."
        />
      }
    />
  );
}
