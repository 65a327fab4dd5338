import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Frame, Scroll } from '@/components/ui/layout/screen';
import { useMe } from '@/hooks/accounts/use_session';
import { signOut } from '@/hooks/accounts/use_sign_out';
import { useDeletionRequest } from '@/hooks/deletion/use_deletion';
import { useSuspensionNotice } from '@/hooks/moderation/use_moderation';
import { useNavigate } from '@/hooks/use_navigate';
import { usePageTitle } from '@/hooks/use_page_title';

/** Takes the place of the tabs for an account that is suspended or being deleted. */
export default function StandingScreen(): ReactNode {
  const { navigate } = useNavigate();
  const { handle, deletionRequested, payoutAccountId } = useMe();
  const purgeAt = useDeletionRequest().data?.purgeAt;
  const when = purgeAt ? `on ${format(purgeAt, 'd MMMM yyyy')}` : 'within 30 days';
  const notice = useSuspensionNotice();
  const why = notice ? ` over your ${notice.about}. ${notice.reason}\n\n` : '. ';
  usePageTitle('Your account');
  return (
    <Frame>
      <Scroll>
        {deletionRequested ? (
          <EmptyState
            icon="account-remove-outline"
            title="Your account is being deleted"
            message={`Nobody can see @${handle} any more. Your data will be deleted ${when}. Until then you can finish your orders and export your collections.`}
          />
        ) : (
          <EmptyState
            icon="account-lock-outline"
            title="Your account is suspended"
            message={`A moderator suspended @${handle}${why}Your profile and content are hidden, and your listings, bids and unpaid orders were cancelled. Paid orders carry on.`}
          />
        )}
        <Column gap="none">
          <ListRow
            icon="package-variant-closed"
            label="Your orders"
            onPress={() => navigate('Activity', {})}
          />
          {payoutAccountId && (
            <ListRow icon="bank-outline" label="Payouts" onPress={() => navigate('Payouts')} />
          )}
          <ListRow
            icon="file-export-outline"
            label="Export everything"
            onPress={() => navigate('Export', {})}
          />
          <ListRow icon="logout" label="Sign out" onPress={signOut} />
          {!deletionRequested && (
            <ListRow
              danger
              icon="account-remove-outline"
              label="Request data deletion"
              onPress={() => navigate('DeleteAccount')}
            />
          )}
        </Column>
      </Scroll>
    </Frame>
  );
}
