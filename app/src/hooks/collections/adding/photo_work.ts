import { announceError } from '@/hooks/feedback';

/** By draft: whether all that is under way turns out well. */
const underWay = new Map<string, Promise<boolean>>();

/** Runs slow work on a draft's photos after the work before it. */
export async function workOnPhotos(draftId: string, work: () => Promise<void>): Promise<void> {
  const done = photoWorkDone(draftId)
    .then((soFar) => work().then(() => soFar))
    .catch((error: unknown) => {
      announceError(error);
      return false;
    });
  underWay.set(draftId, done);
  await done;
  if (underWay.get(draftId) === done) underWay.delete(draftId);
}

/** Resolves when no photo of the draft is being added, cropped or turned, to whether all of that worked. */
export async function photoWorkDone(draftId: string): Promise<boolean> {
  return underWay.get(draftId) ?? true;
}
