import { z } from 'zod';
import { Id } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { Checklist } from './checklists.ts';

export const LIST_FILE_LIMITS = { entries: 200_000, sets: 2000, bytes: 100 * 1024 * 1024 } as const;

/** `ids` are of the new wants. The rest of those that were read were open already. */
export const WantsFromFile = z.object({ read: z.int(), ids: z.array(Id) });
export type WantsFromFile = z.infer<typeof WantsFromFile>;

const upload = {
  method: 'POST',
  access: 'member',
  upload: { maxBytes: LIST_FILE_LIMITS.bytes },
  slow: true,
  status: 201,
} as const;

export const listFileRoutes = defineRoutes('imports', {
  checklists: {
    ...upload,
    path: '/checklists/files',
    summary: 'Make or update your checklists from a sheet, a workbook or a card database’s JSON',
    response: z.object({ checklists: z.array(Checklist) }),
  },
  wants: {
    ...upload,
    path: '/wants/files',
    summary: 'Add wants from a sheet or a list',
    response: WantsFromFile,
  },
});
