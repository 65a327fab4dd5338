import type { UseQueryResult } from '@tanstack/react-query';
import { accountRoutes, type Logins } from '@vitrine/domain/core/accounts';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation, useApiQuery, type ApiMutation } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { call } from '@/services/api/http';

export function useLogins(): UseQueryResult<Logins> {
  return useApiQuery(accountRoutes.logins, {});
}

export function useChangeLogin(): ApiMutation<typeof accountRoutes.changeLogin> {
  return useApiMutation(accountRoutes.changeLogin, ['accounts', 'notifications']);
}

export async function signOutOtherDevices(): Promise<void> {
  const agreed = await confirm({
    title: 'Sign out other devices?',
    message: 'This device stays signed in. The others need a new code.',
    action: 'Sign them out',
  });
  if (!agreed) return;
  await call(accountRoutes.signOutOthers, {}).then(
    () => announceSaved('Other devices are signed out.'),
    announceError,
  );
}
