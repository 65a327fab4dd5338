import { accountRoutes, type Me } from '@vitrine/domain/core/accounts';
import { useEffect, useEffectEvent } from 'react';
import { confirm } from '@/hooks/use_confirm';
import { clearAccountStore } from '@/services/storage/account_store';
import { call } from '@/services/api/http';
import { clearPictureCache } from '@/services/storage/picture_cache';
import { setSession, useSession } from './use_session';

interface DeviceWork {
  /** What would be lost, such as "3 unsent items", or null. */
  describeUnsent(): string | null;
  /** Clears what is kept outside `accountStore`. */
  clear(): Promise<void> | void;
}

const deviceWork = new Set<DeviceWork>();

/** Lets a queue warn before sign-out, and be cleared by it. Call it from the area's background component. */
export function useClearedOnSignOut(work: DeviceWork): void {
  const describeUnsent = useEffectEvent(() => work.describeUnsent());
  const clear = useEffectEvent(() => work.clear());
  useEffect(() => {
    const entry = { describeUnsent: () => describeUnsent(), clear: () => clear() };
    deviceWork.add(entry);
    return () => void deviceWork.delete(entry);
  }, []);
}

export async function signOut(): Promise<void> {
  const { user } = useSession.getState();
  const queues = [...deviceWork];
  const unsent = queues.flatMap((work) => work.describeUnsent() ?? []);
  const warning = {
    title: 'Sign out?',
    message: `This device still holds ${unsent.join(' and ')}, which will be lost.`,
    action: 'Sign out',
    danger: true,
  };
  if (unsent.length > 0 && !(await confirm(warning))) return;

  // Offline, the token is still forgotten here.
  await call(accountRoutes.signOut, {}).catch(() => undefined);
  await clearDevice(queues, user);
}

/** A purged account cannot come back for what this device kept for it. */
useSession.subscribe(({ token }, before) => {
  if (!token && before.token && before.user?.deletionRequested)
    void clearDevice([...deviceWork], before.user);
});

async function clearDevice(queues: DeviceWork[], user: Me | null): Promise<void> {
  await Promise.all(queues.map((work) => work.clear()));
  await setSession(null, null);
  await Promise.all([user && clearAccountStore(user.id), clearPictureCache()]);
}
