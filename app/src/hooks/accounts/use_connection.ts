import { accountChanged } from '@vitrine/domain/accounts';
import { useEffect } from 'react';
import { useServerEvent } from '@/hooks/use_server_event';
import { keepAppOffline } from '@/services/offline_shell';
import { connectSocket, whenConnected } from '@/services/socket';
import { refreshMe, useSession } from './use_session';

/** Keeps the socket open while signed in, and reads the account again each time it connects or changes. */
export function useConnection(): void {
  const token = useSession((session) => session.token);
  useEffect(() => (token ? connectSocket(token) : undefined), [token]);
  useEffect(keepAppOffline, []);
  useServerEvent(accountChanged, () => void refreshMe());
  useEffect(() => {
    void refreshMe();
    return whenConnected(() => void refreshMe());
  }, []);
}
