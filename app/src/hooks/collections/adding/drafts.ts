import { create } from 'zustand';
import { announceError } from '@/hooks/feedback';
import { draftStorage, type DraftStorage } from '@/services/storage/draft_storage';
import { randomKey } from '@/services/api/ids';
import { askToKeepStorage } from '@/services/storage/persistence';
import { photoCopies, type PhotoCopies } from '@/services/storage/photo_copies';
import type { Draft, DraftPhoto } from '@/types/draft';

/** The slot of the drafts that wait to be reviewed one by one. */
export const BATCH = 'batch';

interface Device {
  userId: string;
  records: DraftStorage;
  copies: PhotoCopies;
  /** The drafts that were there at the start, which another browser tab may also hold. */
  restored: Set<string>;
}

interface DraftsState {
  /** Null until the account's drafts are read. */
  device: Device | null;
  drafts: Draft[];
  /** Where each photo's own copy is. */
  photoUris: Record<string, string | undefined>;
}

const CLOSED: DraftsState = { device: null, drafts: [], photoUris: {} };

export const useDrafts = create<DraftsState>(() => CLOSED);

/** The ids of the drafts that an editor is showing. */
export const openInEditor = new Set<string>();

export const allDrafts = (): Draft[] => useDrafts.getState().drafts;
export const findDraft = (id: string): Draft | undefined => allDrafts().find((draft) => draft.id === id);
export const awaitsReview = (draft: Draft): boolean => draft.slot === BATCH && !draft.write && !draft.problem;
/** False for an editor that was only opened. */
export const holdsWork = (draft: Draft): boolean =>
  draft.touched || draft.slot === BATCH || Boolean(draft.write ?? draft.reopened);

const photosOf = (draft: Draft): DraftPhoto[] => [...draft.photos, ...(draft.reopened?.photos ?? [])];

/** A reopened draft as it was saved. */
export function requeued(draft: Draft): Draft {
  return { ...draft, ...draft.reopened, reopened: undefined, touched: true };
}

function warnNotKept(): void {
  announceError(new Error('This device could not store your draft. Keep Vitrine open until it is sent.'));
}

/** Reads an account's drafts into memory. The returned function puts them away again. */
export function openDrafts(userId: string): () => void {
  let open = true;
  const device: Device = {
    userId,
    records: draftStorage(userId),
    copies: photoCopies(userId),
    restored: new Set(),
  };
  async function read(): Promise<Omit<DraftsState, 'device'>> {
    const stored = await device.records.load();
    const drafts = stored.map((draft) => (draft.reopened && !draft.touched ? requeued(draft) : draft));
    for (const { id } of drafts) device.restored.add(id);
    const photos = drafts.flatMap(photosOf);
    const uris = await Promise.all(photos.map(async ({ id }) => [id, await device.copies.find(id)] as const));
    return { drafts, photoUris: Object.fromEntries(uris) };
  }
  void read()
    .catch(warnNotKept)
    .then((stored) => open && useDrafts.setState({ ...stored, device }));
  return () => {
    open = false;
    useDrafts.setState(CLOSED);
  };
}

export async function clearDrafts(): Promise<void> {
  const { device } = useDrafts.getState();
  useDrafts.setState(CLOSED);
  await device?.copies.clear();
}

async function store(draft: Draft): Promise<void> {
  if (!holdsWork(draft)) return;
  askToKeepStorage();
  await useDrafts.getState().device?.records.save(draft).catch(warnNotKept);
}

export function addDraft(start: Pick<Draft, 'slot' | 'values' | 'photos' | 'original' | 'pocket'>): Draft {
  const order = Math.max(Date.now(), (allDrafts().at(-1)?.order ?? 0) + 1);
  const draft = { ...start, id: randomKey(), order, touched: false };
  useDrafts.setState({ drafts: [...allDrafts(), draft] });
  void store(draft);
  return draft;
}

/** Takes effect at once, and resolves when it is stored. */
export async function changeDraft(id: string, changes: Partial<Draft>): Promise<void> {
  const before = findDraft(id);
  if (!before) return;
  const after = { ...before, ...changes };
  useDrafts.setState({ drafts: allDrafts().map((draft) => (draft === before ? after : draft)) });
  await store(after);
  await dropCopies(photosOf(before));
}

export async function removeDraft(id: string): Promise<void> {
  const draft = findDraft(id);
  if (!draft) return;
  useDrafts.setState({ drafts: allDrafts().filter((other) => other !== draft) });
  await useDrafts.getState().device?.records.remove(id).catch(announceError);
  await dropCopies(photosOf(draft));
}

export function changePhoto(id: string, changes: Partial<DraftPhoto>): void {
  for (const draft of allDrafts().filter(({ photos }) => photos.some((photo) => photo.id === id))) {
    const photos = draft.photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo));
    void changeDraft(draft.id, { photos });
  }
}

export function setPhotoUri(id: string, uri: string | undefined): void {
  useDrafts.setState(({ photoUris }) => ({ photoUris: { ...photoUris, [id]: uri } }));
}

/** Copies a file for a photo. Where the device is full, the file is used from where it is. */
export async function keepCopy(id: string, uri: string): Promise<void> {
  const kept = await useDrafts.getState().device?.copies.keep(id, uri).catch(warnNotKept);
  setPhotoUri(id, kept ?? uri);
}

/** Deletes the copies of those of these photos that no draft holds any more. */
export async function dropCopies(photos: readonly DraftPhoto[]): Promise<void> {
  const held = new Set(
    allDrafts()
      .flatMap(photosOf)
      .map(({ id }) => id),
  );
  for (const { id, url } of photos.filter((photo) => !held.has(photo.id))) {
    // Add many still shows the photos of the items that it has sent.
    setPhotoUri(id, url);
    await useDrafts.getState().device?.copies.drop(id).catch(announceError);
  }
}
