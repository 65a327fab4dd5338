import type { sendMessage } from '@vitrine/domain/social/chat';
import type { z } from 'zod';
import { accountStore } from './account_store';

export interface QueuedMessage {
  message: z.input<typeof sendMessage.payload>;
  /** Rises with each message, and so fixes their order. */
  position: number;
  /** Why the server refused it. It then waits for the sender to decide. */
  refusal?: string;
}

const PREFIX = 'outbox/';

/** Each message has its own key, so that two browser tabs never overwrite each other's. */
export function saveQueued(userId: string, queued: QueuedMessage): Promise<void> {
  return accountStore(userId).setItem(PREFIX + queued.message.clientId, JSON.stringify(queued));
}

export function forgetQueued(userId: string, clientId: string): Promise<void> {
  return accountStore(userId).removeItem(PREFIX + clientId);
}

export async function loadQueued(userId: string): Promise<QueuedMessage[]> {
  const store = accountStore(userId);
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const stored = await Promise.all(keys.map((key) => store.getItem(key)));
  return stored.flatMap((json) => (json ? [JSON.parse(json) as QueuedMessage] : []));
}
