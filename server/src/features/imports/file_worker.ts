import type { ErrorBody } from '@vitrine/domain/core/common';
import { ApiError } from '#platform/http/errors.ts';
import { readChecklistFile } from './lists/checklist_file.ts';
import { readWantsFile } from './lists/wants_file.ts';
import { planFile } from './planning/plan_task.ts';

const JOBS = { planFile, readChecklistFile, readWantsFile };
export type Jobs = typeof JOBS;

/** An error's class does not survive the way out of a thread, so a refusal travels as data. */
export type Outcome = { result: unknown } | { status: number; refusal: ErrorBody };

export default async function work({ job, task }: { job: keyof Jobs; task: never }): Promise<Outcome> {
  try {
    return { result: await JOBS[job](task) };
  } catch (error) {
    if (error instanceof ApiError) return { status: error.status, refusal: error.body };
    throw error;
  }
}
