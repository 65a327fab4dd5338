import { accountRoutes, type Contact } from '@vitrine/domain/core/accounts';
import { call } from '@/services/api/http';
import { isRefusal } from '@/utils/request_error';
import { refreshMe, setMe, setSession } from './use_session';

export async function requestCode(contact: Contact): Promise<void> {
  await call(accountRoutes.sendCode, { body: contact });
}

export async function signInWithCode(contact: Contact, code: string): Promise<void> {
  const { token, user } = await call(accountRoutes.verifyCode, { body: { ...contact, code } });
  await setSession(token, user);
}

export async function chooseHandle(handle: string): Promise<void> {
  try {
    setMe(await call(accountRoutes.register, { body: { handle } }));
  } catch (error) {
    // An earlier try got through, though its reply did not.
    if (!isRefusal(error) || error.body.code !== 'has_handle') throw error;
    await refreshMe();
  }
}
