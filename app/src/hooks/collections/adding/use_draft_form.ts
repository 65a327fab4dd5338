import { zodResolver } from '@hookform/resolvers/zod';
import type { Category } from '@vitrine/domain/core/categories';
import type { Collection } from '@vitrine/domain/collections/collections';
import {
  changedFields,
  itemForm,
  regrouped,
  type ItemFields,
} from '@vitrine/domain/collections/adding/item_form';
import type { TypedItem } from '@vitrine/domain/collections/adding/typed_item';
import { keysOf } from '@vitrine/domain/core/records';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useMe } from '@/hooks/accounts/use_session';
import { confirmWidening } from '@/hooks/collections/confirm_widening';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { useCurrency } from '@/hooks/use_server_info';
import type { Draft, DraftWrite } from '@/types/draft';
import { changeDraft, findDraft } from './drafts';
import { photoWorkDone } from './photo_work';
import { enqueue, useQueue } from './queue';

export type ItemForm = UseFormReturn<TypedItem, unknown, ItemFields>;

/** An empty collection with no chosen kind says nothing about its next item. */
export function kindOf(collection: Collection | undefined): Category | undefined {
  return collection?.chosenCategory ?? (collection?.itemCount ? collection.category : undefined);
}

function writeOf({ original, photos }: Draft, typed: TypedItem, fields: ItemFields): DraftWrite {
  const fieldOrder = typed.private.fields.map(({ name }) => name.trim()).filter(Boolean);
  if (!original) return { kind: 'create', fields: { ...fields, fieldOrder } };
  const changes = changedFields(original.values, typed, fields);
  return {
    kind: 'edit',
    itemId: original.itemId,
    changes: changes.private?.fields ? { ...changes, fieldOrder } : changes,
    withPhotos: photos.map(({ id }) => id).join() !== original.photoIds.join(),
  };
}

const DOUBLE_TAP_MS = 500;
let lastQueuedAt = -Infinity;

/** The second half of a double tap lands on the form that the first half opened. */
const isEcho = (draftId: string): boolean =>
  !findDraft(draftId)?.touched && Math.abs(Date.now() - lastQueuedAt) < DOUBLE_TAP_MS;

/** An import with no photo may stay without. */
const lacksPhoto = ({ photos, original }: Draft): boolean =>
  photos.length === 0 && original?.photoIds.length !== 0;

/** A new item's set does not stay behind, out of sight, when its kind changes. */
function useRegrouping({ subscribe, getValues, setValue }: ItemForm, isNew: boolean): void {
  useEffect(() => {
    if (!isNew) return undefined;
    const carried = { ...getValues('details') };
    let kind = getValues('category');
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const changes = regrouped(values, kind, carried);
        kind = values.category;
        for (const key of keysOf(changes)) setValue(`details.${key}`, changes[key]);
      },
    });
  }, [subscribe, getValues, setValue, isNew]);
}

interface DraftForm {
  form: ItemForm;
  photoError: string | undefined;
  /** Resolves to whether it passed its checks and is in the queue. `onQueued` runs before the next render. */
  save(onQueued?: (values: TypedItem) => void): Promise<boolean>;
}

/** A form whose every change is stored in its draft. Give its component the draft's id as a key. */
export function useDraftForm(draft: Draft): DraftForm {
  const me = useMe();
  const collections = useCollectionsOf(me.id).data ?? [];
  const collectionOf = (id: string): Collection | undefined =>
    collections.find((collection) => collection.id === id);
  const collectionId = draft.values.collectionId || (collections.length === 1 && collections[0]?.id) || '';
  const category = draft.values.category ?? kindOf(collectionOf(collectionId)) ?? me.interests[0] ?? null;
  const form = useForm<TypedItem, unknown, ItemFields>({
    resolver: zodResolver(itemForm(useCurrency(), draft.original?.values)),
    defaultValues: { ...draft.values, collectionId, category },
  });

  useRegrouping(form, !draft.original);
  const { subscribe, getValues } = form;
  useEffect(() => {
    let stored = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback() {
        const typed = JSON.stringify(getValues());
        if (typed === stored || findDraft(draft.id)?.write) return;
        stored = typed;
        void changeDraft(draft.id, { values: JSON.parse(typed) as TypedItem, touched: true });
      },
    });
  }, [subscribe, getValues, draft.id]);

  const [tried, setTried] = useState(false);
  const badPhoto = useQueue(({ failures }) => draft.photos.some(({ id }) => failures[id]?.final));

  async function mayMove(to: string): Promise<boolean> {
    const from = draft.original?.values.collectionId;
    if (!from || from === to) return true;
    // An audience that is not known is taken at its worst.
    return confirmWidening(
      collectionOf(from) ?? { id: from, visibility: 'private' },
      collectionOf(to) ?? { id: to, visibility: 'community' },
      1,
    );
  }

  async function save(onQueued?: (values: TypedItem) => void): Promise<boolean> {
    if (isEcho(draft.id)) return false;
    setTried(true);
    let queued = false;
    await form.handleSubmit(async (fields) => {
      if (!(await photoWorkDone(draft.id)) || lacksPhoto(findDraft(draft.id) ?? draft)) return;
      if (badPhoto || !(await mayMove(fields.collectionId))) return;
      const current = findDraft(draft.id);
      if (!current || current.write) return;
      const values = JSON.parse(JSON.stringify(getValues())) as TypedItem;
      void changeDraft(draft.id, { values });
      void enqueue(draft.id, writeOf(current, values, fields));
      queued = true;
      lastQueuedAt = Date.now();
      onQueued?.(values);
    })();
    return queued;
  }

  const photoError = lacksPhoto(draft)
    ? 'Add a photo.'
    : badPhoto
      ? 'Replace or remove the photo that failed.'
      : undefined;
  return { form, photoError: tried ? photoError : undefined, save };
}
