import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { usePaymentSetup, usePayoutStatus } from '@/hooks/payouts/use_payouts';
import { useNavigate } from '@/hooks/use_navigate';
import { SellingOff } from './selling_off';

/** Shows its screen to a seller, and to anyone else the way to become one. */
export function SellerGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useNavigate();
  const status = usePayoutStatus();
  const isOff = usePaymentSetup().data?.processor === 'off';
  if (!isOff && status.data?.payoutsEnabled) return children;
  return (
    <Screen editor title={title}>
      {isOff ? (
        <SellingOff />
      ) : (
        <Loaded query={status}>
          {() => (
            <EmptyState
              icon="bank-outline"
              title="Finish payout onboarding"
              message="Before you list an item, tell the card processor where to send your money."
            >
              <Button label="Set up payouts" onPress={() => navigation.navigate('Payouts')} />
            </EmptyState>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
