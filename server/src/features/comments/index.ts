import { reportable } from '#features/accounts/public.ts';
import { followJoins, itemsParted } from '#features/collections/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { policies } from './policies.ts';
import { deleteComment, reuniteThreads } from './repository.ts';
import { routes } from './routes.ts';
import { getComment } from './service.ts';

export const commentsArea: Area = {
  policies,
  routes,
  listeners: [
    // Listeners run last to first, so this follows the comments' own return.
    on(itemsParted, ({ db }, { ids }) => reuniteThreads(db, ids)),
    ...followJoins('comments', 'id'),
    reportable('comment', {
      async read(ctx, reporter, id) {
        const { authorId, text } = await getComment(ctx, reporter, id);
        return { authorId, lines: [text] };
      },
      remove: (ctx, id) => deleteComment(ctx.db, id),
    }),
  ],
};
