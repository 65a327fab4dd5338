import type { ErrorBody } from '@vitrine/domain/core/common';
import { ApiError } from '#platform/http/errors.ts';
import { countInto, type Headway } from './headway.ts';
import { readChecklistFile } from './lists/checklist_file.ts';
import { readWantsFile } from './lists/wants_file.ts';
import { planFile } from './planning/plan_task.ts';

const JOBS = { planFile, readChecklistFile, readWantsFile };
export type Jobs = typeof JOBS;

/** An error's class does not survive the way out of a thread, so a refusal travels as data. */
export type Outcome = { result: unknown } | { status: number; refusal: ErrorBody };

interface Order {
  job: keyof Jobs;
  task: never;
  headway: Headway;
}

export default async function work({ job, task, headway }: Order): Promise<Outcome> {
  countInto(headway);
  try {
    return { result: await JOBS[job](task) };
  } catch (error) {
    if (error instanceof ApiError) return { status: error.status, refusal: error.body };
    throw error;
  }
}
