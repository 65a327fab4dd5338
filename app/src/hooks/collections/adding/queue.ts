import { onlineManager } from '@tanstack/react-query';
import type { Item } from '@vitrine/domain/collections/items';
import { create } from 'zustand';
import { uploadPhoto } from '@/hooks/media/photos';
import type { Draft, DraftPhoto, DraftWrite } from '@/types/draft';
import { messageOf, RequestError } from '@/utils/request_error';
import { allDrafts, changeDraft, changePhoto, findDraft, useDrafts } from './drafts';
import { aheadOf, nextTurn, queuedChanges, targetOf } from './queued_writes';
import { goneElsewhere, isFinal, photosToSend, refuseDraft, sendDraft } from './send_draft';

const PARALLEL_UPLOADS = 3;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

export interface Failure {
  message: string;
  /** It is tried again only when the collector asks. */
  final: boolean;
}

interface QueueState {
  /** By photo, from 0 to 1. */
  progress: Record<string, number | undefined>;
  /** By photo or draft. */
  failures: Record<string, Failure | undefined>;
  /** Rises with each write that lands. */
  sent: number;
}

const IDLE: QueueState = { progress: {}, failures: {}, sent: 0 };
export const useQueue = create<QueueState>(() => IDLE);

const uploads = new Map<string, AbortController>();
let sending = false;
let showSaved: ((item: Item) => void) | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryDelay = FIRST_RETRY_MS;

const failureOf = (id: string): Failure | undefined => useQueue.getState().failures[id];

/** What holds a draft up: its own write, or one of its photos. */
export function holdUpOf(draft: Draft, failures: QueueState['failures']): Failure | undefined {
  return [draft, ...photosToSend(draft)].map(({ id }) => failures[id]).find(Boolean);
}

function fail(id: string, error: unknown): void {
  // What is no failed request is a file that cannot be read.
  const failure = { message: messageOf(error), final: isFinal(error) || !(error instanceof RequestError) };
  useQueue.setState(({ failures }) => ({ failures: { ...failures, [id]: failure } }));
  if (failure.final || retryTimer) return;
  retryTimer = setTimeout(() => retry((kept) => kept.final), retryDelay);
  retryDelay = Math.min(retryDelay * 2, LAST_RETRY_MS);
}

function retry(keep: (failure: Failure) => boolean): void {
  clearTimeout(retryTimer);
  retryTimer = undefined;
  const kept = Object.entries(useQueue.getState().failures).filter(([, failure]) => failure && keep(failure));
  useQueue.setState({ failures: Object.fromEntries(kept) });
  advance();
}

export function retryNow(): void {
  retry(() => false);
}

async function upload(draftId: string, { id, copy }: DraftPhoto): Promise<void> {
  const control = new AbortController();
  uploads.set(id, control);
  const onProgress = (sent: number | undefined): void =>
    useQueue.setState(({ progress }) => ({ progress: { ...progress, [id]: sent } }));
  try {
    if (await goneElsewhere(draftId)) return;
    const uri = useDrafts.getState().photoUris[id];
    if (!uri || !copy) throw new Error('A photo is no longer on this device. Replace it.');
    changePhoto(id, { url: await uploadPhoto({ ...copy, uri }, { signal: control.signal, onProgress }) });
    retryDelay = FIRST_RETRY_MS;
  } catch (error) {
    if (!control.signal.aborted) fail(id, error);
  } finally {
    onProgress(undefined);
    uploads.delete(id);
    advance();
  }
}

async function send(draft: Draft, write: DraftWrite): Promise<void> {
  sending = true;
  try {
    if (await sendDraft(draft, write, (item) => showSaved?.(item)))
      useQueue.setState(({ sent }) => ({ sent: sent + 1 }));
  } catch (error) {
    fail(draft.id, error);
  }
  sending = false;
  advance();
}

/** Starts whatever can start. Photos go up while their item is still being typed; items go one by one, in order. */
function advance(): void {
  if (!onlineManager.isOnline()) return;
  const queued = allDrafts().filter((draft) => draft.write);
  for (const draft of [...queued, ...allDrafts()]) {
    for (const photo of photosToSend(draft)) {
      const waiting = !photo.url && !uploads.has(photo.id) && !failureOf(photo.id);
      if (waiting && uploads.size < PARALLEL_UPLOADS) void upload(draft.id, photo);
    }
  }
  const { failures } = useQueue.getState();
  const hopeless = queued.find((draft) => holdUpOf(draft, failures)?.final);
  // The change of the draft brings the queue back here.
  if (hopeless) return void refuseDraft(hopeless.id, holdUpOf(hopeless, failures)?.message ?? '');
  const next = queued.find((draft) => !holdUpOf(draft, failures) && aheadOf(draft, allDrafts()).length === 0);
  if (!sending && next?.write && photosToSend(next).every((photo) => photo.url)) void send(next, next.write);
}

function abortUploads(): void {
  for (const control of uploads.values()) control.abort();
}

/** Sends drafts as they become ready, until the returned function is called. */
export function runQueue(onSaved: (item: Item) => void): () => void {
  showSaved = onSaved;
  const stops = [
    useDrafts.subscribe((state, before) => state.drafts !== before.drafts && advance()),
    // An upload on a connection that has gone would hold its place for minutes.
    onlineManager.subscribe((online) => (online ? retry((failure) => failure.final) : abortUploads())),
  ];
  return () => {
    for (const stop of stops) stop();
    abortUploads();
    clearTimeout(retryTimer);
    retryTimer = undefined;
    useQueue.setState(IDLE);
  };
}

/** A second call for the same draft does nothing, so a double tap is one write. */
export async function enqueue(draftId: string, write: DraftWrite): Promise<void> {
  if (findDraft(draftId)?.write) return;
  const queuedAt = nextTurn(allDrafts());
  const stored = changeDraft(draftId, {
    write,
    queuedAt,
    problem: undefined,
    reopened: undefined,
    touched: true,
  });
  // Its editor waits for the answer, so an earlier edit does not sit out its pause first.
  if (write.kind === 'edit') retry((failure) => failure.final);
  await stored;
}

export type Outcome = 'sent' | 'refused' | 'waiting';

/** Resolves when a queued draft has been sent, refused, or held up by the connection. */
export function outcomeOf(draftId: string): Promise<Outcome> {
  return new Promise((resolve) => {
    const stops = [useDrafts.subscribe(check), useQueue.subscribe(check), onlineManager.subscribe(check)];
    function settle(outcome: Outcome): void {
      for (const stop of stops) stop();
      resolve(outcome);
    }
    function check(): void {
      const draft = findDraft(draftId);
      if (!draft) return settle('sent');
      if (!draft.write) return settle('refused');
      const { failures } = useQueue.getState();
      const heldUp = [draft, ...aheadOf(draft, allDrafts())].some(
        (one) => one.reopened ?? holdUpOf(one, failures)?.final === false,
      );
      if (heldUp || !onlineManager.isOnline()) settle('waiting');
    }
    check();
  });
}

/** For a write that bypasses the queue: resolves once no queued edit of these items, or of any, could undo it. */
export async function sendQueuedEditsFirst(itemIds?: readonly string[]): Promise<void> {
  const earlier = queuedChanges(allDrafts()).filter(
    (draft) => itemIds?.includes(targetOf(draft) ?? '') ?? true,
  );
  if (earlier.length > 0) retry((failure) => failure.final);
  for (const { id, values } of earlier) {
    if ((await outcomeOf(id)) === 'waiting')
      throw new Error(`An earlier change to “${values.title}” could not be sent yet. Try again in a moment.`);
  }
}
