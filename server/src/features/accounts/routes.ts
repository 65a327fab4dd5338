import { accountRoutes } from '@vitrine/domain/core/accounts';
import { handle } from '#platform/http/handler.ts';
import { callerOf, sendCode } from './code_service.ts';
import { changeLogin, getLogins } from './login_service.ts';
import { endSessions, signIn, signOut } from './session_service.ts';
import { getAccount, register } from './user_service.ts';

export const routes = [
  handle(accountRoutes.sendCode, async ({ ctx, request, body }) => {
    await sendCode(ctx, callerOf(ctx, request), body);
    return { sent: true as const };
  }),
  handle(accountRoutes.verifyCode, ({ ctx, request, body }) => signIn(ctx, callerOf(ctx, request), body)),
  handle(accountRoutes.register, ({ ctx, session, body }) => register(ctx, session, body.handle)),
  handle(accountRoutes.signOut, ({ ctx, session }) => signOut(ctx, session)),
  handle(accountRoutes.me, ({ ctx, viewer }) => getAccount(ctx, viewer.id)),
  handle(accountRoutes.logins, ({ ctx, session }) => getLogins(ctx, session.authId)),
  handle(accountRoutes.changeLogin, ({ ctx, request, viewer, session, body }) =>
    changeLogin(ctx, callerOf(ctx, request), { id: viewer.id, authId: session.authId }, body),
  ),
  handle(accountRoutes.signOutOthers, ({ ctx, session }) => endSessions(ctx, session.authId, session.id)),
];
