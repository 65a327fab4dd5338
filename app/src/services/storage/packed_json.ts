import { nextTask } from '@/utils/next_task';

/** Items repeat themselves, and take a fraction of the room once deflated. */
export async function packJson(value: unknown): Promise<string> {
  const { deflateSync, strFromU8, strToU8 } = await import('fflate');
  const bytes = strToU8(JSON.stringify(value));
  await nextTask();
  return btoa(strFromU8(deflateSync(bytes, { level: 1 }), true));
}

export async function unpackJson(packed: string): Promise<unknown> {
  const { inflateSync, strFromU8, strToU8 } = await import('fflate');
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(packed), true))));
}
