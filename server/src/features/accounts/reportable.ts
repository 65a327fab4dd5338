import type { TargetKind } from '@vitrine/domain/safety/moderation';
import type { Context, Listener } from '#platform/context.ts';
import { defineHook, on, runHook } from '#platform/hooks.ts';

export interface Evidence {
  authorId: string;
  title?: string;
  lines?: (string | null | undefined)[];
  /** Its photos and videos. */
  urls?: (string | null)[];
}

interface Reportable {
  /** Reads as the reporter, so that what they may not see answers 404 and never reaches a moderator. */
  read(ctx: Context, reporter: { viewerId: string; key?: string }, id: string): Promise<Evidence>;
  /** Runs in the decision's transaction, checks no access, and does nothing to what is gone already. */
  remove(ctx: Context, id: string): Promise<unknown>;
}

const reportableWanted = defineHook<{ kind: TargetKind; found?: Reportable }>('reportableWanted');

/** Among an area's `listeners`, it lets that kind of thing be reported and removed. */
export function reportable(kind: TargetKind, how: Reportable): Listener {
  return on(reportableWanted, (_ctx, wanted) => {
    if (wanted.kind === kind) wanted.found = how;
  });
}

export async function findReportable(ctx: Context, kind: TargetKind): Promise<Reportable> {
  const wanted: NonNullable<typeof reportableWanted.payload> = { kind };
  await runHook(ctx, reportableWanted, wanted);
  if (!wanted.found) throw new Error(`No area says how to report a ${kind}.`);
  return wanted.found;
}
