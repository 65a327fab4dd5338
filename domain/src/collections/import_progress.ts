import { z } from 'zod';
import type { ServerEvent } from '../core/event.ts';

const ReadingProgress = z.object({
  /** Found so far. */
  rows: z.int(),
  /** From 0 to 1. It is 0 until every row has been found. */
  checked: z.number(),
});

/** To whoever sent a file, while it takes long to read. */
export const readingProgressed: ServerEvent<typeof ReadingProgress> = {
  name: 'import:reading',
  payload: ReadingProgress,
};
