import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { Manager } from 'socket.io-client';
import { watchConnection } from '@/services/device/network';
import { connectSocket } from '@/services/api/socket';

function comeToTheFront() {
  for (const [, hear] of AppState.addEventListener.mock.calls) hear('active');
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

test('the network is read again on coming back', () => {
  const stop = watchConnection(() => undefined);
  comeToTheFront();
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  stop();
});

test('a socket that was lost tries again at once on coming back, and one that is connecting is left alone', () => {
  const attempts = jest.spyOn(Manager.prototype, 'open').mockReturnThis();
  const stop = connectSocket('token');
  comeToTheFront();
  expect(attempts).toHaveBeenCalledTimes(1);

  attempts.mock.contexts[0].emit('error', new Error('The network went away'));
  comeToTheFront();
  expect(attempts).toHaveBeenCalledTimes(2);
  stop();
});
