import { addingRoutes } from '@vitrine/domain/collections/adding/adding';
import { itemRoutes, type Item } from '@vitrine/domain/collections/items';
import { call } from '@/services/api/http';
import type { Draft, DraftPhoto, DraftWrite } from '@/types/draft';
import { isRefusal, messageOf, type RequestError } from '@/utils/request_error';
import { changeDraft, removeDraft, useDrafts } from './drafts';

/** Trying again cannot help. An ended session is no such case: the draft waits for the next sign-in. */
export function isFinal(error: unknown): error is RequestError {
  return (
    isRefusal(error) && error.status !== 401 && error.status !== 408 && error.body.code !== 'in_progress'
  );
}

export function photosToSend({ write, photos }: Draft): DraftPhoto[] {
  return write?.kind === 'copy' ? [] : photos;
}

function request({ id, photos, pocket }: Draft, write: DraftWrite): Promise<Item> {
  const once = { idempotencyKey: id };
  const photoUrls = photos.flatMap((photo) => photo.url ?? []);
  if (write.kind === 'create')
    return call(itemRoutes.create, { body: { ...write.fields, photoUrls, pocket } }, once);
  const params = { id: write.itemId };
  if (write.kind === 'copy') return call(addingRoutes.addCopy, { params }, once);
  return call(
    itemRoutes.edit,
    {
      params,
      body: { ...write.changes, ...(write.withPhotos && { photoUrls }) },
    },
    once,
  );
}

/** Takes a draft out of the queue, with everything in it kept for the collector to fix. */
export function refuseDraft(id: string, problem: string): Promise<void> {
  return changeDraft(id, { write: undefined, frozen: false, problem });
}

/** Photos that were uploaded a second time. One that the server still does not know is refused. */
const uploadedAgain = new Set<string>();

async function uploadAgain(draft: Draft, url: unknown): Promise<boolean> {
  const lost = draft.photos.find((photo) => photo.url === url);
  if (!lost?.copy || uploadedAgain.has(lost.id)) return false;
  uploadedAgain.add(lost.id);
  const photos = draft.photos.map((photo) => (photo === lost ? { ...photo, url: undefined } : photo));
  await changeDraft(draft.id, { photos, frozen: false });
  return true;
}

/** Forgets a draft that another tab has sent or discarded since this one read it. */
export async function goneElsewhere(draftId: string): Promise<boolean> {
  const { device } = useDrafts.getState();
  if (!device?.restored.has(draftId) || (await device.records.has(draftId))) return false;
  await removeDraft(draftId);
  return true;
}

/** Resolves to whether the server now has it. Rejects when it should be tried again as it is. */
export async function sendDraft(
  draft: Draft,
  write: DraftWrite,
  onSaved: (item: Item) => void,
): Promise<boolean> {
  await changeDraft(draft.id, { frozen: true });
  try {
    onSaved(await request(draft, write));
  } catch (error) {
    if (!isFinal(error)) throw error;
    const { code, url } = error.body;
    if (code === 'unknown_media' && (await uploadAgain(draft, url))) return false;
    // A key that is taken means that another tab sent this draft, with its own uploads.
    if (code !== 'idempotency_key_reused' && code !== 'since_deleted') {
      await refuseDraft(draft.id, messageOf(error));
      return false;
    }
  }
  await removeDraft(draft.id);
  return true;
}
