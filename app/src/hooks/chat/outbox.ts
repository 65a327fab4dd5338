import { onlineManager } from '@tanstack/react-query';
import { chatRoutes, sendMessage, type Message } from '@vitrine/domain/social/chat';
import { create } from 'zustand';
import { call } from '@/services/api/http';
import { randomKey } from '@/services/api/ids';
import { forgetQueued, loadQueued, saveQueued, type QueuedMessage } from '@/services/storage/outbox_store';
import { send, whenConnected } from '@/services/api/socket';
import { isRefusal, messageOf, RequestError } from '@/utils/request_error';

export type { QueuedMessage };

const RETRY_MS = 3000;

/** Unsent messages, oldest first. */
export const useOutbox = create<{ queue: QueuedMessage[] }>(() => ({ queue: [] }));

const queue = (): QueuedMessage[] => useOutbox.getState().queue;
const without = (clientId: string): QueuedMessage[] =>
  queue().filter(({ message }) => message.clientId !== clientId);

function show(queued: QueuedMessage): void {
  useOutbox.setState({
    queue: [...without(queued.message.clientId), queued].sort((a, b) => a.position - b.position),
  });
}

async function keep(userId: string, queued: QueuedMessage): Promise<void> {
  await saveQueued(userId, queued);
  show(queued);
}

let lastPosition = 0;

/** Resolves once the message is stored on the device. */
export function queueMessage(
  userId: string,
  draft: Omit<QueuedMessage['message'], 'clientId'>,
): Promise<void> {
  lastPosition = Math.max(Date.now(), lastPosition + 1, (queue().at(-1)?.position ?? 0) + 1);
  return keep(userId, { message: { ...draft, clientId: randomKey() }, position: lastPosition });
}

export function retryMessage(userId: string, queued: QueuedMessage): Promise<void> {
  return keep(userId, { ...queued, refusal: undefined });
}

export function discardMessage(userId: string, { message }: QueuedMessage): Promise<void> {
  useOutbox.setState({ queue: without(message.clientId) });
  return forgetQueued(userId, message.clientId);
}

/** By socket, or by HTTP when there is none. The `clientId` keeps a repeat from doubling it. */
function deliver({ conversationId: id, ...body }: QueuedMessage['message']): Promise<Message> {
  return send(sendMessage, { conversationId: id, ...body }).catch((error: unknown) => {
    if (error instanceof RequestError && error.status > 0) throw error;
    return call(chatRoutes.send, { params: { id }, body });
  });
}

/** Sends one message at a time, so that they arrive in order, until the returned function is called. */
export function runOutbox(
  userId: string,
  onDelivered: (message: Message) => void,
  onRefused?: (queued: QueuedMessage) => void,
): () => void {
  let state: 'loading' | 'idle' | 'sending' | 'stopped' = 'loading';
  const isStopped = (): boolean => state === 'stopped';

  /** Resolves to whether to go on to the next. */
  async function attempt(queued: QueuedMessage): Promise<boolean> {
    try {
      onDelivered(await deliver(queued.message));
      await discardMessage(userId, queued);
      return true;
    } catch (error) {
      if (isStopped() || !isRefusal(error) || error.status === 401) return false;
      const refusal =
        error.status === 404 ? 'This chat, or what you attached, is no longer available.' : messageOf(error);
      await keep(userId, { ...queued, refusal });
      onRefused?.(queued);
      return true;
    }
  }

  async function flush(): Promise<void> {
    const next = queue().find((queued) => !queued.refusal);
    if (!next || state !== 'idle' || !onlineManager.isOnline()) return;
    state = 'sending';
    const goOn = await attempt(next).catch(() => false);
    if (isStopped()) return;
    state = 'idle';
    if (goOn) await flush();
  }

  void loadQueued(userId).then((stored) => {
    if (isStopped()) return;
    stored.forEach(show);
    state = 'idle';
    return flush();
  });
  const timer = setInterval(flush, RETRY_MS);
  const subscriptions = [useOutbox.subscribe(flush), onlineManager.subscribe(flush), whenConnected(flush)];
  return () => {
    state = 'stopped';
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
    useOutbox.setState({ queue: [] });
  };
}
