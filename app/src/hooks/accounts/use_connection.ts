import { accountChanged } from '@vitrine/domain/core/accounts';
import { useEffect } from 'react';
import { useServerEvent } from '@/hooks/use_server_event';
import { keepAppOffline } from '@/services/storage/offline_shell';
import { connectSocket, whenConnected, whenSentAway } from '@/services/api/socket';
import { refreshMe, useSession } from './use_session';

/** Keeps the socket open while signed in, and reads the account again each time it connects or changes. */
export function useConnection(): void {
  const token = useSession((session) => session.token);
  useEffect(() => (token ? connectSocket(token) : undefined), [token]);
  useEffect(keepAppOffline, []);
  useEffect(() => whenSentAway(() => void refreshMe()), []);
  useServerEvent(accountChanged, () => void refreshMe());
  useEffect(() => {
    void refreshMe();
    return whenConnected(() => void refreshMe());
  }, []);
}
