import { useEffect } from 'react';
import { keepAppOffline } from '@/services/offline_shell';
import { connectSocket, whenConnected } from '@/services/socket';
import { refreshMe, useSession } from './use_session';

/** Keeps the socket open while signed in, and reads the account again each time it connects. */
export function useConnection(): void {
  const token = useSession((session) => session.token);
  useEffect(() => (token ? connectSocket(token) : undefined), [token]);
  useEffect(keepAppOffline, []);
  useEffect(() => {
    void refreshMe();
    return whenConnected(() => void refreshMe());
  }, []);
}
