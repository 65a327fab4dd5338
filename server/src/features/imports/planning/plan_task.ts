import { open } from 'node:fs/promises';
import { readSource } from '../files/source.ts';
import type { KnownItem } from './known_items.ts';
import { planImport, type Plan, type PlanRequest } from './plan.ts';
import { PlanFile } from './plan_file.ts';

export interface PlanTask extends PlanRequest {
  uploadPath: string;
  toRun?: boolean;
  /** The items that rows may match: a JSON array on each line. */
  existingPath: string;
  /** Where to write the batches. */
  stepsPath: string;
}

export type FinishedPlan = Plan & { batchEnds: number[] };

async function readExisting(path: string): Promise<KnownItem[]> {
  const items: KnownItem[] = [];
  await using file = await open(path);
  for await (const line of file.readLines()) items.push(...(JSON.parse(line) as KnownItem[]));
  return items;
}

export async function planFile(task: PlanTask): Promise<FinishedPlan> {
  const source = await readSource(task.uploadPath, { encoding: task.choices.answers?.encoding });
  using steps = new PlanFile(task.stepsPath);
  return {
    ...planImport(source, { ...task, isPreview: !task.toRun }, await readExisting(task.existingPath), steps),
    batchEnds: steps.finish(),
  };
}
