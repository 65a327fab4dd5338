import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSecondsLeft } from '@/hooks/listings/server_clock';
import { messageOf } from '@/utils/request_error';
import type { SheetProps } from './payment_props';

const urlScheme = [Constants.expoConfig?.scheme].flat()[0];
const merchantIdentifier: string | undefined = Constants.expoConfig?.plugins?.find(
  (plugin) => plugin[0] === '@stripe/stripe-react-native',
)?.[1]?.merchantIdentifier;

/** Resolves to what went wrong, if anything did. */
async function present(
  { order, clientSecret, setup }: SheetProps,
  secondsLeft: number,
): Promise<string | undefined> {
  const publishableKey = setup.publishableKey ?? '';
  const merchantCountryCode = setup.merchantCountry;
  await initStripe({ publishableKey, merchantIdentifier, urlScheme });
  const ready = await initPaymentSheet({
    paymentIntentClientSecret: clientSecret,
    merchantDisplayName: 'Vitrine',
    returnURL: `${urlScheme}://stripe-redirect`,
    applePay: merchantCountryCode && merchantIdentifier ? { merchantCountryCode } : undefined,
    googlePay: merchantCountryCode
      ? { merchantCountryCode, currencyCode: order.currency, testEnv: publishableKey.startsWith('pk_test_') }
      : undefined,
  });
  const { error } = ready.error
    ? ready
    : await presentPaymentSheet({ timeout: Math.max(1, secondsLeft) * 1000 });
  return error?.code === PaymentSheetError.Failed ? (error.localizedMessage ?? error.message) : undefined;
}

/** Stripe's own sheet, with cards and the phone's wallet. It shows declines and runs 3-D Secure itself. */
export default function StripeSheet(props: SheetProps): ReactNode {
  const secondsLeft = useSecondsLeft(props.order.payDeadline);
  const open = useEffectEvent(() => present(props, secondsLeft).catch(messageOf).then(props.onClose));
  useEffect(() => {
    void open();
    const returns = Linking.addEventListener('url', ({ url }) => void handleURLCallback(url));
    return () => returns.remove();
  }, []);
  return null;
}
