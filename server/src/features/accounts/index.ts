import type { Area } from '#platform/area.ts';
import { deleteWhenDue } from '#platform/database/expiry_repository.ts';
import { on } from '#platform/hooks.ts';
import { work } from '#platform/work/jobs.ts';
import { purgeUser } from './hooks.ts';
import { loginNotice, sendLoginNotice } from './login_notice.ts';
import { forgetSignIn } from './login_service.ts';
import { routes } from './routes.ts';
import { policies } from './policies.ts';

export const accountsArea: Area = {
  policies,
  routes,
  jobs: [work(loginNotice, sendLoginNotice)],
  sweeps: [deleteWhenDue('signInCodes', 'expiresAt')],
  listeners: [on(purgeUser, (ctx, { authId }) => forgetSignIn(ctx, authId))],
};
