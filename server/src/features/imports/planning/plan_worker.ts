import { open } from 'node:fs/promises';
import type { ErrorBody } from '@vitrine/domain/core/common';
import type { OwnedItem } from '@vitrine/domain/collections/item_facts';
import { ApiError } from '#platform/http/errors.ts';
import { readSource } from '../files/source.ts';
import { planImport, type Plan, type PlanRequest } from './plan.ts';
import { PlanFile } from './plan_file.ts';

export interface PlanTask extends PlanRequest {
  uploadPath: string;
  /** The items that rows may match: a JSON array on each line. */
  existingPath: string;
  /** Where to write the batches. A preview has none. */
  stepsPath?: string;
}

export type FinishedPlan = Plan & { batchEnds: number[] };

/** An error's class does not survive the way out of a thread, so a refusal travels as data. */
export type PlanOutcome = FinishedPlan | { status: number; refusal: ErrorBody };

async function readExisting(path: string): Promise<OwnedItem[]> {
  const items: OwnedItem[] = [];
  await using file = await open(path);
  for await (const line of file.readLines()) items.push(...(JSON.parse(line) as OwnedItem[]));
  return items;
}

export default async function plan(task: PlanTask): Promise<PlanOutcome> {
  try {
    const source = await readSource(task.uploadPath, { encoding: task.choices.answers?.encoding });
    using steps = task.stepsPath ? new PlanFile(task.stepsPath) : undefined;
    return {
      ...planImport(source, task, await readExisting(task.existingPath), steps),
      batchEnds: steps?.finish() ?? [],
    };
  } catch (error) {
    if (error instanceof ApiError) return { status: error.status, refusal: error.body };
    throw error;
  }
}
