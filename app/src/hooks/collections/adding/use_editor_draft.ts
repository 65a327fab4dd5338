import { duplicateOf, typedItemOf } from '@vitrine/domain/collections/adding/item_form';
import type { Item } from '@vitrine/domain/collections/items';
import { blankItem, type TypedItem } from '@vitrine/domain/collections/adding/typed_item';
import { useEffect, useEffectEvent, useState } from 'react';
import { announce } from '@/hooks/feedback';
import type { Draft, DraftPhoto } from '@/types/draft';
import type { ScreenProps } from '@/types/screen_params';
import { backUpPhotos, uploadedPhoto } from './draft_photos';
import {
  addDraft,
  allDrafts,
  changeDraft,
  findDraft,
  holdsWork,
  openInEditor,
  removeDraft,
  requeued,
  useDrafts,
} from './drafts';
import { queuedChanges } from './queued_writes';

type Params = ScreenProps<'ItemEditor'>['params'];

function slotOf({ id, duplicateOf, collectionId = '' }: Params): string {
  if (id) return `edit/${id}`;
  return duplicateOf ? `duplicate/${duplicateOf}` : `new/${collectionId}`;
}

/** An edit that is still in the queue may have photos that the server lacks. */
function photosOf({ id, photoUrls }: Item): DraftPhoto[] {
  const unsent = queuedChanges(allDrafts()).filter(
    ({ write }) => write?.kind === 'edit' && write.itemId === id && write.withPhotos,
  );
  return unsent.at(-1)?.photos ?? photoUrls.map(uploadedPhoto);
}

function begin(params: Params, item: Item | undefined): Draft {
  const slot = slotOf(params);
  if (!item) return addDraft({ slot, values: blankItem(params.collectionId), photos: [] });
  const photos = photosOf(item);
  if (params.id) {
    const values = typedItemOf(item);
    return addDraft({
      slot,
      values,
      photos,
      original: { itemId: item.id, values, photoIds: photos.map(({ id }) => id) },
    });
  }
  const draft = addDraft({ slot, values: duplicateOf(item), photos });
  void backUpPhotos(photos);
  return draft;
}

/** Takes a draft out of the queue while it is open, unless the server may already have it. */
function reopen(id: string): void {
  const draft = findDraft(id);
  if (!draft?.write || draft.frozen) return;
  const { write, values, photos } = draft;
  void changeDraft(id, { write: undefined, touched: false, reopened: { write, values, photos } });
}

/** A refused new item waits to be opened by name, so that it never takes the place of a fresh one. */
function unfinished(params: Params): Draft | undefined {
  const open = allDrafts().filter((draft) => !draft.write);
  return (
    open.find(({ id }) => id === params.draft) ??
    open.find(
      (draft) =>
        draft.slot === slotOf(params) &&
        draft.touched &&
        (draft.original || !(draft.problem ?? draft.reopened)),
    )
  );
}

/** A new item's draft outlives its editor. Leaving that of an existing or a saved item has already asked. */
function putAway(id: string): void {
  const draft = findDraft(id);
  if (!draft || draft.write) return;
  if (draft.reopened) void changeDraft(id, requeued(draft));
  else if (draft.original || !holdsWork(draft)) void removeDraft(id);
  else announce('Kept as a draft on this device.', { label: 'Discard', onPress: () => void removeDraft(id) });
}

interface EditorDraft {
  draft: Draft | undefined;
  /** It was begun at an earlier visit. */
  resumed: boolean;
  startOver(): void;
  startNext(values: TypedItem): void;
}

/** `item` is the one being edited or duplicated. Nothing opens until `ready`. */
export function useEditorDraft(params: Params, item: Item | undefined, ready: boolean): EditorDraft {
  const stored = useDrafts((state) => state.device !== null);
  const [opened, setOpened] = useState<{ id: string; resumed: boolean }>();
  const draft = useDrafts((state) => state.drafts.find(({ id }) => id === opened?.id));

  function startOver(): void {
    if (opened) void removeDraft(opened.id);
    setOpened({ id: begin(params, item).id, resumed: false });
  }

  const open = useEffectEvent(() => {
    // A fresher answer about the item replaces what has not been touched.
    if (opened && (!draft || holdsWork(draft))) return;
    if (!opened && params.draft) reopen(params.draft);
    const earlier = opened ? undefined : unfinished(params);
    if (earlier) setOpened({ id: earlier.id, resumed: true });
    else startOver();
  });
  useEffect(() => (stored && ready ? open() : undefined), [stored, ready, item]);

  const openedId = opened?.id ?? '';
  useEffect(() => {
    openInEditor.add(openedId);
    return () => void openInEditor.delete(openedId);
  }, [openedId]);

  const close = useEffectEvent(() => opened && putAway(opened.id));
  useEffect(() => () => close(), []);

  return {
    draft,
    resumed: opened?.resumed ?? false,
    startOver,
    startNext: (values) =>
      setOpened({
        id: addDraft({ slot: slotOf({ collectionId: params.collectionId }), values, photos: [] }).id,
        resumed: false,
      }),
  };
}

/** A duplicate is known to be like an owned item, so it is not told so. */
export const isDuplicate = (draft: Draft): boolean => draft.slot.startsWith('duplicate/');
