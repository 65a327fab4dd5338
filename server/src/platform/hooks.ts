import type { Context, Listener } from './context.ts';

/** An effect upwards: a lower area declares and runs it, and higher ones listen, in the same transaction. */
export interface Hook<Payload> {
  name: string;
  /** Never set; it carries the payload's type. */
  payload?: Payload;
}

export function defineHook<Payload>(name: string): Hook<Payload> {
  return { name };
}

export function on<Payload>(
  hook: Hook<Payload>,
  run: (ctx: Context, payload: Payload) => Promise<unknown> | void,
): Listener {
  return { hook, run };
}

/** The highest area hears first, so that it lets go of what lower ones are about to change. */
export async function runHook<Payload>(
  ctx: Context,
  hook: Hook<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  for (const listener of ctx.listeners.toReversed()) {
    if (listener.hook === hook) await listener.run(ctx, payload);
  }
}
