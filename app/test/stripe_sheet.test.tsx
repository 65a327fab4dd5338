import { initPaymentSheet, presentPaymentSheet } from '@stripe/stripe-react-native';
import { waitFor } from '@testing-library/react-native';
import { PaymentSheet } from '@/components/orders/payment_sheet';
import { answerWith, renderSignedIn } from './support/render';

jest.mock('@stripe/stripe-react-native', () => ({
  ...require('@stripe/stripe-react-native/jest/mock'),
  PaymentSheetError: { Failed: 'Failed', Canceled: 'Canceled', Timeout: 'Timeout' },
}));

const setup = { processor: 'stripe', publishableKey: 'pk_test_1', merchantCountry: 'US' };

test.each([
  [undefined, undefined],
  [{ code: 'Canceled', message: 'The payment has been canceled' }, undefined],
  [{ code: 'Failed', message: 'Your card was declined.' }, 'Your card was declined.'],
])('Stripe’s sheet gets the secret and the wallet, and closes after %j', async (error, problem) => {
  answerWith({});
  presentPaymentSheet.mockResolvedValueOnce({ error });
  initPaymentSheet.mockResolvedValueOnce({});
  const onClose = jest.fn();
  const order = {
    totalCents: 4700,
    currency: 'USD',
    payDeadline: new Date(Date.now() + 600_000).toISOString(),
  };
  await renderSignedIn(
    <PaymentSheet order={order} clientSecret="pi_1_secret_2" setup={setup} onClose={onClose} />,
  );
  await waitFor(() => expect(onClose).toHaveBeenCalledWith(problem), { timeout: 20_000 });
  expect(initPaymentSheet).toHaveBeenLastCalledWith(
    expect.objectContaining({
      paymentIntentClientSecret: 'pi_1_secret_2',
      googlePay: { merchantCountryCode: 'US', currencyCode: 'USD', testEnv: true },
    }),
  );
});
