import { userFollowed } from '#features/people/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { mailDueAlerts } from './mail/alert_service.ts';
import { serveUnsubscribe } from './mail/unsubscribe.ts';
import { routes } from './routes.ts';
import { notify } from './service.ts';
import { policies } from './policies.ts';

export const notificationsArea: Area = {
  policies,
  routes,
  plugin: serveUnsubscribe,
  sweeps: [mailDueAlerts],
  listeners: [
    on(userFollowed, (ctx, { follower, followeeId }) =>
      notify(ctx, {
        userId: followeeId,
        kind: 'new_follower',
        refId: follower.id,
        actorId: follower.id,
        text: `${follower.handle} now follows you.`,
      }),
    ),
  ],
};
