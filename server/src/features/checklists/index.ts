import { entryText } from '@vitrine/domain/checklists/checklists';
import { purgeUser, reportable } from '#features/accounts/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { found } from '#platform/http/errors.ts';
import { entriesOf } from './entry_repository.ts';
import { withdrawChecklists } from './making/repository.ts';
import { deleteChecklistsOf } from './making/service.ts';
import { policies } from './policies.ts';
import { routes } from './routes.ts';
import { requireChecklist } from './service.ts';
import { untrackAll } from './tracking/service.ts';
import { binderOrderRoute } from './binder_order.ts';

export const checklistsArea: Area = {
  policies,
  routes: [...routes, binderOrderRoute],
  listeners: [
    on(purgeUser, async (ctx, { userId }) => {
      await untrackAll(ctx, userId);
      await deleteChecklistsOf(ctx, userId);
    }),
    reportable('checklist', {
      async read(ctx, { viewerId }, id) {
        const { maker, name, aliases } = await requireChecklist(ctx, viewerId, id);
        const entries = await entriesOf(ctx.db, viewerId, [id]);
        const lines = [...aliases, entries.map(entryText).join(', ')];
        return { authorId: found(maker, 'checklist').id, title: name, lines };
      },
      remove: (ctx, id) => withdrawChecklists(ctx.db, [id]),
    }),
  ],
};
