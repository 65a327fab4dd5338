import { checklistOrderRoute, inChecklistOrder } from '@vitrine/domain/checklists/binder_order';
import { placedBetween, rearrangePockets } from '#features/collections/public.ts';
import { conflict } from '#platform/http/errors.ts';
import { handle } from '#platform/http/handler.ts';
import { entriesOf, placesInChecklist } from './entry_repository.ts';
import { requireChecklist } from './service.ts';

export const binderOrderRoute = handle(checklistOrderRoute, ({ ctx, viewer, params, body }) =>
  rearrangePockets(ctx, viewer.id, params.id, async (ctx, { id, name, pocketsPerPage }) => {
    const list = await requireChecklist(ctx, viewer.id, body.checklistId);
    const places = await placesInChecklist(ctx.db, viewer.id, list.id, id);
    if (places.length === 0)
      throw conflict('not_in_checklist', `Nothing in ${name} belongs to ${list.name}.`);
    const before = await placedBetween(ctx.db, id);
    const after = inChecklistOrder(before, {
      entries: await entriesOf(ctx.db, viewer.id, [list.id]),
      places,
      gaps: body.gaps ?? true,
      pocketsPerPage,
    });
    return { description: `Arranged ${name} by ${list.name}`, before, after };
  }),
);
