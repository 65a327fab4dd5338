import type { Context } from '../context.ts';
import { defineResource } from '../resources.ts';
import { runQueued } from '../work/queue.ts';
import { transaction } from './transaction.ts';

const LARGEST_GROUP = 16;
/** So that one group is read and checked while another is written. */
const GROUPS_AT_ONCE = 3;

interface Member extends PromiseWithResolvers<unknown> {
  work(ctx: Context): Promise<unknown>;
}

type Admit = <Result>(work: () => Promise<Result>) => Promise<Result>;

class MemberFailed extends Error {}

/** For each key, the group that is still waiting to begin. */
const gathering = defineResource(() => new Map<string, Member[]>());

async function commitGroup(ctx: Context, group: Member[]): Promise<void> {
  const together = async (ctx: Context): Promise<unknown[]> =>
    (await Promise.allSettled(group.map(({ work }) => work(ctx)))).map((outcome) => {
      if (outcome.status === 'rejected') throw group.length > 1 ? new MemberFailed() : outcome.reason;
      return outcome.value;
    });
  try {
    const results = await transaction(ctx, together);
    group.forEach((member, at) => member.resolve(results[at]));
  } catch (error) {
    // Any other error may have come from the commit, whose outcome is unknown.
    if (!(error instanceof MemberFailed)) return group.forEach((member) => member.reject(error));
    for (const member of group) await commitGroup(ctx, [member]);
  }
}

/**
 * As `transaction`, but a rush of writes with one key shares a commit, and through `batched` its statements. If one
 * fails, all are rolled back and run alone. So none of them may depend on what another writes.
 */
export function groupTransaction<Result>(
  ctx: Context,
  key: string,
  admit: Admit,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const member = { ...Promise.withResolvers(), work };
  const waiting = gathering(ctx).get(key);
  if (waiting && waiting.length < LARGEST_GROUP) waiting.push(member);
  else {
    const group = [member];
    gathering(ctx).set(key, group);
    const begin = (): Promise<void> => {
      if (gathering(ctx).get(key) === group) gathering(ctx).delete(key);
      return commitGroup(ctx, group);
    };
    setImmediate(() => void runQueued(ctx, key, GROUPS_AT_ONCE, () => admit(begin)));
  }
  return member.promise as Promise<Result>;
}
