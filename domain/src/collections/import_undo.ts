import { z } from 'zod';
import { Id } from '../core/common.ts';
import { keysOf } from '../core/records.ts';
import { Visibility } from './collections.ts';

export const STAY_REASONS = {
  spare: 'Moved out as spares',
  combined: 'Combined with other pieces',
  listed: 'Listed, so it keeps the imported values',
  sold: 'Sold from or split since, so it keeps the imported values',
  edited: 'Edited since, so it keeps the imported values',
} as const;

/** The items that an undo leaves with something of the import, and the first of them. */
export const Staying = z.object({
  count: z.int(),
  items: z.array(
    z.object({
      id: Id,
      title: z.string(),
      quantity: z.int(),
      collection: z.string(),
      visibility: Visibility,
      reason: z.enum(keysOf(STAY_REASONS)),
    }),
  ),
});
export type Staying = z.infer<typeof Staying>;

export function stayingPlace({ collection, visibility }: Staying['items'][number]): string {
  return `${collection} (${{ community: 'public', link: 'shared by link', private: 'private' }[visibility]})`;
}

export const UndoPreview = z.object({ added: z.int(), edited: z.int(), changed: z.int(), staying: Staying });
export type UndoPreview = z.infer<typeof UndoPreview>;
