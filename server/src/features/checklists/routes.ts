import { checklistRoutes, trackingRoutes } from '@vitrine/domain/checklists/routes';
import { scopeOf } from '#features/collections/public.ts';
import { requireVisiblePerson } from '#features/people/public.ts';
import { handle } from '#platform/http/handler.ts';
import { setsInCollection } from './making/from_collection.ts';
import * as making from './making/service.ts';
import { setsShownBy, trackedSets } from './progress.ts';
import * as checklists from './service.ts';
import { suggestEntries } from './suggesting/service.ts';
import * as tracking from './tracking/service.ts';
import { untrackedSets } from './tracking/untracked.ts';

export const routes = [
  handle(checklistRoutes.create, ({ ctx, viewer, body }) => making.createChecklist(ctx, viewer.id, body)),
  handle(checklistRoutes.fromCollection, async ({ ctx, viewer, params }) => ({
    sets: await setsInCollection(ctx, viewer.id, params.id),
  })),
  handle(checklistRoutes.edit, ({ ctx, viewer, params, body }) =>
    making.editChecklist(ctx, viewer.id, params.id, body),
  ),
  handle(checklistRoutes.remove, ({ ctx, viewer, params }) =>
    making.deleteChecklist(ctx, viewer.id, params.id),
  ),
  handle(checklistRoutes.copy, ({ ctx, viewer, params }) => making.copyChecklist(ctx, viewer.id, params.id)),

  handle(checklistRoutes.list, ({ ctx, viewer, query }) => checklists.listChecklists(ctx, viewer.id, query)),
  handle(checklistRoutes.get, ({ ctx, viewer, params, query }) =>
    checklists.getChecklist(ctx, viewer?.id ?? null, params.id, query.userId),
  ),
  handle(checklistRoutes.entries, ({ ctx, viewer, params, query }) =>
    checklists.listEntries(ctx, viewer?.id ?? null, params.id, query),
  ),
  handle(checklistRoutes.text, async ({ ctx, viewer, params, query }) => ({
    entries: await checklists.listAllEntries(ctx, viewer.id, params.id, query),
  })),
  handle(checklistRoutes.summary, ({ ctx, viewer, params, query }) =>
    checklists.summariseSet(ctx, viewer.id, params.id, query),
  ),
  handle(checklistRoutes.tick, ({ ctx, viewer, params, body }) =>
    checklists.tickEntry(ctx, viewer.id, params.id, body),
  ),
  handle(checklistRoutes.suggest, async ({ ctx, viewer, query }) => ({
    suggestions: await suggestEntries(ctx, viewer.id, query),
  })),

  handle(trackingRoutes.track, ({ ctx, viewer, params }) =>
    tracking.trackChecklists(ctx, viewer.id, [params.id]),
  ),
  handle(trackingRoutes.untrack, ({ ctx, viewer, params }) =>
    tracking.untrackChecklist(ctx, viewer.id, params.id),
  ),
  handle(trackingRoutes.trackMany, ({ ctx, viewer, body }) =>
    tracking.trackChecklists(ctx, viewer.id, body.ids),
  ),
  handle(trackingRoutes.spell, ({ ctx, viewer, params, body }) =>
    tracking.spellChecklist(ctx, viewer.id, params.id, body.spellings),
  ),
  handle(trackingRoutes.update, ({ ctx, viewer, params }) =>
    tracking.describeUpdate(ctx, viewer.id, params.id),
  ),
  handle(trackingRoutes.acceptUpdate, ({ ctx, viewer, params, body }) =>
    tracking.acceptUpdate(ctx, viewer.id, params.id, body.revision),
  ),
  handle(trackingRoutes.tracked, async ({ ctx, viewer }) => ({
    checklists: await trackedSets(ctx, { viewerId: viewer.id }, viewer.id),
  })),
  handle(trackingRoutes.untracked, ({ ctx, viewer }) => untrackedSets(ctx, viewer.id)),
  handle(trackingRoutes.shown, async ({ ctx, viewer, params, query }) => {
    const { viewerId } = scopeOf(viewer, query);
    await requireVisiblePerson(ctx, viewerId, params.id);
    return { checklists: await setsShownBy(ctx, { viewerId }, params.id) };
  }),
];
