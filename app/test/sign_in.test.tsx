import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import SignInScreen from '@/app/accounts/sign_in_screen';
import { answerWith, me, refuse, renderSignedIn } from './support/render';

async function submit(label, text, action) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await fireEvent.press(screen.getByRole('button', { name: action }));
}

test('an unreachable server offers Retry, and the session ends up in the secure store', async () => {
  const routes = {};
  answerWith(routes);
  await renderSignedIn(<SignInScreen />);
  await submit('Email address', ' Mara@Example.org', 'Send code');
  const retry = await screen.findByRole('button', { name: 'Retry' });

  routes['POST /auth/code'] = { sent: true };
  routes['POST /auth/verify'] = ({ data }) =>
    JSON.parse(data).code === '123456'
      ? { token: 'fresh', user: me }
      : refuse(401, { code: 'wrong_code', message: 'That code is wrong.' });
  await fireEvent.press(retry);
  await submit('Code', '111111', 'Continue');
  await screen.findByText('That code is wrong.');
  await submit('Code', '123 456', 'Continue');

  await screen.findByRole('button', { name: 'Continue', busy: false });
  expect(await SecureStore.getItemAsync('session_token')).toBe('fresh');
});
