import type { Context, Resources } from './context.ts';

/** Returns a getter that makes the resource on first use. It is closed when the server stops. */
export function defineResource<Value>(
  create: (ctx: Context) => Value,
  close?: (value: Value) => unknown,
): (ctx: Context) => Value {
  return (ctx) => {
    if (!ctx.resources.has(create)) {
      const value = create(ctx.pending?.outside ?? ctx);
      ctx.resources.set(create, { value, close: () => close?.(value) });
    }
    return ctx.resources.get(create)?.value as Value;
  };
}

export async function closeResources(resources: Resources): Promise<void> {
  await Promise.allSettled([...resources.values()].map(async (resource) => resource.close()));
}
