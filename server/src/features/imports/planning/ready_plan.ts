import { isDeepStrictEqual } from 'node:util';
import type { ImportChoices } from '@vitrine/domain/collections/imports';
import { listOwnCollections } from '#features/collections/public.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import type { ImportRow } from '../repository.ts';
import type { FinishedPlan } from './plan_task.ts';

/** Its items' ids tell when they were added, so it does not wait long. */
const LIFETIME = 10 * MINUTE;

/** A preview's plan that rests on nothing but the file, so that the run need not read the file again. */
export interface ReadyPlan extends Pick<FinishedPlan, 'newCollections' | 'batchEnds'> {
  id: string;
  until: number;
}

export function readyPlanOf(ctx: Context, { newCollections, batchEnds }: FinishedPlan): ReadyPlan | null {
  return batchEnds.length > 0
    ? { id: newId(), until: ctx.clock.after(LIFETIME).getTime(), newCollections, batchEnds }
    : null;
}

export async function readyPlanFor(
  ctx: Context,
  row: ImportRow,
  choices: ImportChoices,
): Promise<(ReadyPlan & Pick<FinishedPlan, 'preview'>) | undefined> {
  const { readyPlan, preview } = row;
  if (!readyPlan || readyPlan.until < ctx.clock.now().getTime() || !isDeepStrictEqual(choices, row.choices))
    return undefined;
  const taken = new Set(
    (await listOwnCollections(ctx.db, row.ownerId)).map(({ name }) => name.toLowerCase()),
  );
  return readyPlan.newCollections.some(({ name }) => taken.has(name.toLowerCase()))
    ? undefined
    : { ...readyPlan, preview };
}
