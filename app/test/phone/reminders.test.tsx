import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Root } from '@/app/root';
import { setSession } from '@/hooks/accounts/use_session';
import { deviceStore } from '@/services/storage/device_store';
import { saveToken } from '@/services/storage/token_storage';
import { answerWith, me } from '../support/render';

jest.mock('expo-linking', () => ({
  createURL: () => 'vitrine://',
  getLinkingURL: () => null,
  addEventListener: () => ({ remove() {} }),
}));

// So that what the app puts off cannot outlive the test.
jest.useFakeTimers({ advanceTimers: true });

const SLOW = { timeout: 60_000 };

test('deadlines are scheduled on the phone, a tap opens its link, and signing out clears them', async () => {
  const at = new Date(Date.now() + 3_600_000);
  const ahead = {
    at: at.toISOString(),
    text: '“Reef King” ends within 15 minutes.',
    link: '/settings/blocked',
  };
  answerWith({ 'GET /me/reminders': { reminders: [{ ...ahead, at: '2020-01-01T00:00:00.000Z' }, ahead] } });
  await saveToken('token');
  await deviceStore.setItem('user', JSON.stringify(me));
  await render(<Root />);

  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled(), SLOW);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  const [[request], ...others] = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls;
  expect([request, ...others]).toMatchObject([
    { content: { body: ahead.text }, trigger: { type: 'date', date: at } },
  ]);

  const [[tap]] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.calls;
  await act(() => tap({ notification: { request } } as never));
  expect(await screen.findByText('Blocked users', {}, SLOW)).toBeOnTheScreen();

  jest.mocked(Notifications.cancelAllScheduledNotificationsAsync).mockClear();
  await act(() => setSession(null, null));
  await waitFor(() => expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled(), SLOW);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
