import { inGoodStanding } from '@vitrine/domain/core/accounts';
import { FEE_PERCENT } from '@vitrine/domain/market/market_rules';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { CountryField } from '@/components/payouts/country_field';
import { SellingOff } from '@/components/payouts/selling_off';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ErrorText } from '@/components/ui/forms/field';
import { Row } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/forms/text_field';
import { useLogins } from '@/hooks/accounts/use_logins';
import { useMe } from '@/hooks/accounts/use_session';
import { useOnboarding, usePaymentSetup, usePayoutStatus } from '@/hooks/payouts/use_payouts';
import { useNavigate } from '@/hooks/use_navigate';
import { messageOf } from '@/utils/request_error';

const OnboardingWebview = lazy(() => import('@/components/payouts/onboarding_webview'));

/** Where sellers sign in to Stripe, to follow their bank payouts or mend a failed one. */
const STRIPE_EXPRESS = 'https://connect.stripe.com/express_login';
const TERMS = `You get the price and shipping, less a fee of ${FEE_PERCENT}% of the price, once the item is delivered.`;

export default function PayoutsScreen(): ReactNode {
  const navigation = useNavigate();
  const maySell = inGoodStanding(useMe());
  const setup = usePaymentSetup().data;
  const processor = setup?.processor;
  const hasNoEmail = useLogins().data?.email === null;
  const status = usePayoutStatus();
  const onboarding = useOnboarding(processor === 'test');
  const [chosenCountry, setCountry] = useState<string>();
  const country = chosenCountry ?? setup?.merchantCountry ?? 'US';
  const [email, setEmail] = useState('');

  if (onboarding.data) {
    const close = (): void => {
      onboarding.reset();
      void status.refetch();
    };
    return (
      <Screen editor title="Test onboarding" onBack={close}>
        <Suspense>
          <OnboardingWebview url={onboarding.data} onDone={close} />
        </Suspense>
      </Screen>
    );
  }
  if (processor === 'off')
    return (
      <Screen title="Payouts">
        <SellingOff />
      </Screen>
    );

  const footer = status.data && !status.data.payoutsEnabled && (
    <Button
      grow
      needsNetwork
      label={status.data.country ? 'Continue onboarding' : 'Start onboarding'}
      disabled={!processor}
      busy={onboarding.isPending}
      onPress={() => onboarding.mutate({ country, email: email.trim() || undefined })}
    />
  );
  return (
    <Screen title="Payouts" footer={footer}>
      <Loaded query={status}>
        {({ payoutsEnabled, country: started, bankProblem }) =>
          payoutsEnabled ? (
            <EmptyState
              icon={bankProblem ? 'alert-circle-outline' : 'check-circle-outline'}
              title={bankProblem ? 'Your bank refused a payout' : 'Payouts are on'}
              message={
                bankProblem
                  ? `${bankProblem} The money waits in your balance until you correct your bank details.`
                  : TERMS
              }
            >
              {maySell && (
                <Button
                  label="List an item"
                  needsNetwork
                  onPress={() => navigation.popTo('ListingEditor', {}, { merge: true })}
                />
              )}
              {processor === 'stripe' && (
                <Button
                  variant="secondary"
                  label="Balance and bank details"
                  needsNetwork
                  onPress={() => void Linking.openURL(STRIPE_EXPRESS)}
                />
              )}
            </EmptyState>
          ) : (
            <Scroll>
              <Row>
                <Text size="title" weight="bold">
                  {started ? 'Onboarding is not finished' : 'Get paid for your sales'}
                </Text>
                {processor === 'test' && <Badge label="Test" />}
              </Row>
              <Text>The card processor asks who you are and where to send your money. {TERMS}</Text>
              {!started && (
                <>
                  <CountryField
                    value={country}
                    onChange={setCountry}
                    among={setup?.merchantCountry ? setup.payableCountries : undefined}
                    hint="Where your bank account is. It cannot be changed later."
                  />
                  <TextField
                    label="Email for the processor"
                    hint={
                      hasNoEmail
                        ? 'You sign in by phone, and the processor needs an email to reach you.'
                        : 'Leave it empty to use the one that you sign in with.'
                    }
                    inputMode="email"
                    autoCapitalize="none"
                    autoComplete="email"
                    value={email}
                    onChangeText={setEmail}
                  />
                </>
              )}
              <ErrorText message={onboarding.error ? messageOf(onboarding.error) : undefined} />
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}
