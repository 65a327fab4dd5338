import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import PayoutsScreen from '@/app/payouts/payouts_screen';
import { answerWith, me, renderSignedIn } from './support/render';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'cancel' })) }));
jest.mock('react-native-webview', () => ({
  WebView: (props) => require('react').createElement('WebView', { testID: 'webview', ...props }),
}));

const patiently = { timeout: 20_000 };

async function continueOnboarding(processor, url) {
  let payoutsEnabled = false;
  answerWith({
    'GET /me': me,
    'GET /payments/setup': { processor, publishableKey: null, merchantCountry: null },
    'GET /payouts': () => ({ country: 'US', payoutsEnabled }),
    'POST /payouts/link': () => {
      payoutsEnabled = true;
      return { url };
    },
  });
  await renderSignedIn(<PayoutsScreen />);
  await fireEvent.press(
    await screen.findByRole('button', { name: 'Continue onboarding', disabled: false }, patiently),
  );
}

test('Stripe’s onboarding opens in the in-app browser', async () => {
  await continueOnboarding('stripe', 'https://connect.example/setup');
  await screen.findByText('Payouts are on', {}, patiently);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://connect.example/setup');
  await fireEvent.press(screen.getByRole('button', { name: 'Balance and bank details' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://connect.stripe.com/express_login');
});

test('the test page opens in a webview, which closes on its return', async () => {
  await continueOnboarding('test', 'http://localhost:4600/local/payouts/onboarding/abc');
  const webview = await screen.findByTestId('webview', {}, patiently);
  expect(webview.props.source.uri).toContain('/local/payouts/onboarding/abc');
  await fireEvent(webview, 'navigationStateChange', { url: 'http://localhost:4600/payouts/return' });
  await screen.findByText('Payouts are on', {}, patiently);
});
