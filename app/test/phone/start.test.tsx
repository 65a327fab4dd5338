import { render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { Root } from '@/app/root';
import { deviceStore } from '@/services/storage/device_store';
import { saveToken } from '@/services/storage/token_storage';
import { answerWith, me } from '../support/render';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  createURL: () => 'vitrine://',
  getLinkingURL: () => null,
  addEventListener: () => ({ remove() {} }),
}));

test('with no server in reach, the splash gives way to the signed-in Home', async () => {
  answerWith({});
  await saveToken('token');
  await deviceStore.setItem('user', JSON.stringify(me));
  expect(hide).not.toHaveBeenCalled();
  await render(<Root />);
  expect(await screen.findByText('Hello mara_k!', {}, { timeout: 60_000 })).toBeOnTheScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});
