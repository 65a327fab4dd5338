import { inGoodStanding, MIN_INTERESTS } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Frame } from '@/components/ui/layout/screen';
import { restoreSession, useSession } from '@/hooks/accounts/use_session';
import { unreachable } from '@/utils/request_error';
import { lazyScreen } from './screen_entry';
import { SignedIn } from './signed_in';

const SignInScreen = lazyScreen(() => import('@/app/accounts/sign_in_screen'));
const HandleScreen = lazyScreen(() => import('@/app/accounts/handle_screen'));
const InterestsScreen = lazyScreen(() => import('@/app/accounts/interests_screen'));

/** Sign-up happens in front of whatever link was opened, which is followed when it ends. */
export function Gate(): ReactNode {
  const { status, token, user } = useSession();
  if (status === 'unreachable') {
    return (
      <Frame>
        <EmptyState icon="cloud-off-outline" title="No connection" message={unreachable().message}>
          <Button icon="refresh" label="Retry" onPress={restoreSession} />
        </EmptyState>
      </Frame>
    );
  }
  if (!token) return <SignInScreen />;
  if (!user) return <HandleScreen />;
  if (user.interests.length < MIN_INTERESTS && inGoodStanding(user)) return <InterestsScreen />;
  return <SignedIn />;
}
