import type { ContactWithCode, Logins } from '@vitrine/domain/core/accounts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { forgetAddress, redeemCode, type Caller } from './code_service.ts';
import { tellOfChangedLogin } from './login_notice.ts';
import { deleteLogins, ensureLogin, listLogins } from './login_repository.ts';
import { endSessions } from './session_service.ts';
import { findUser, lockUser } from './user_repository.ts';

export async function getLogins(ctx: Context, authId: string): Promise<Logins> {
  const logins = await listLogins(ctx.db, authId);
  const by = (channel: string): string | null =>
    logins.find((login) => login.channel === channel)?.address ?? null;
  return { email: by('email'), phone: by('phone') };
}

/** Takes away every way of signing in to it. */
export async function forgetSignIn(ctx: Context, authId: string): Promise<void> {
  for (const login of await deleteLogins(ctx.db, { authId })) await forgetAddress(ctx, login);
  await endSessions(ctx, authId);
}

/** Adds the address, in place of the account's other one of that channel. */
export async function changeLogin(
  ctx: Context,
  caller: Caller,
  { id, authId }: { id: string; authId: string },
  proof: ContactWithCode,
): Promise<Logins> {
  const login = { ...(await redeemCode(ctx, caller, proof)), authId };
  return transaction(ctx, async (ctx) => {
    const user = found(await lockUser(ctx.db, id), 'account');
    await tellOfChangedLogin(ctx, user, await listLogins(ctx.db, authId), login);
    await deleteLogins(ctx.db, { authId, channel: login.channel });
    const holder = await ensureLogin(ctx.db, login);
    if (holder !== authId) {
      // The code proved that the address is the caller's, so this tells them nothing new.
      if (await findUser(ctx.db, { authId: holder }))
        throw conflict('address_taken', 'Another account signs in with this address.');
      // A sign-up that stopped before its handle holds nothing.
      await forgetSignIn(ctx, holder);
      await ensureLogin(ctx.db, login);
    }
    return getLogins(ctx, authId);
  });
}
