import { accountRoutes, Me } from '@vitrine/domain/core/accounts';
import { create } from 'zustand';
import { deviceStore } from '@/services/storage/device_store';
import { earlyReply } from '@/services/api/early_replies';
import { call, setHttpSession } from '@/services/api/http';
import { loadToken, saveToken } from '@/services/storage/token_storage';
import { isRefusal } from '@/utils/request_error';

interface SessionState {
  status: 'restoring' | 'unreachable' | 'ready';
  token: string | null;
  /** Null until a handle is chosen. */
  user: Me | null;
}

/** Kept so that the app opens offline. */
const USER_KEY = 'user';

export const useSession = create<SessionState>(() => ({ status: 'restoring', token: null, user: null }));

/** The signed-in collector. Only for screens behind sign-in. */
export function useMe(): Me {
  return useSession((session) => session.user) ?? lastUser();
}

let mostRecent: Me | undefined;

/** Screens can render once more while sign-out unmounts them. */
function lastUser(): Me {
  if (!mostRecent) throw new Error('Nobody is signed in.');
  return mostRecent;
}

export function setMe(user: Me | null): void {
  mostRecent = user ?? mostRecent;
  useSession.setState({ user });
  void (user ? deviceStore.setItem(USER_KEY, JSON.stringify(user)) : deviceStore.removeItem(USER_KEY));
}

function adoptToken(token: string | null): void {
  // A session that ends elsewhere keeps this device's drafts for the next sign-in.
  setHttpSession(token ? { token, onEnded: () => void setSession(null, null) } : null);
  useSession.setState({ token });
}

export async function setSession(token: string | null, user: Me | null): Promise<void> {
  await saveToken(token);
  adoptToken(token);
  setMe(user);
}

/** Reads the account again, after something outside the app changed it. Resolves to whether the server answered. */
export async function refreshMe(): Promise<boolean> {
  const { token } = useSession.getState();
  try {
    const user = await call(accountRoutes.me, {});
    if (useSession.getState().token === token) setMe(user);
    return true;
  } catch (error) {
    return isRefusal(error);
  }
}

async function storedUser(): Promise<Me | undefined> {
  return Me.safeParse(JSON.parse((await deviceStore.getItem(USER_KEY)) ?? 'null')).data;
}

export async function restoreSession(): Promise<void> {
  const token = await loadToken();
  const user = token ? (earlyReply(accountRoutes.me, {}) ?? (await storedUser())) : undefined;
  adoptToken(token);
  if (user) setMe(user);
  const answered = !token || user || (await refreshMe());
  useSession.setState({ status: answered ? 'ready' : 'unreachable' });
}
