import { carriedForward } from '@vitrine/domain/collections/adding/item_form';
import { blankItem, type TypedItem } from '@vitrine/domain/collections/adding/typed_item';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Draft } from '@/types/draft';
import { awaitsReview, changeDraft, findDraft, removeDraft, useDrafts } from './drafts';

export interface Review {
  /** Those still to be reviewed, the skipped ones included. */
  pending: Draft[];
  /** Those added at this visit, as they were at that moment. */
  added: Draft[];
  /** Both, in the order of their photos. */
  all: Draft[];
  current: Draft | undefined;
  /** What the next photos start with. */
  carried: TypedItem;
  show(draft: Draft): void;
  /** Goes on from the current draft, which was just put in the queue. */
  next(): void;
  skip(): void;
  discard(): void;
  reviewSkipped(): void;
}

/** Steps through the photos that wait for a title in one collection. */
export function useReview(collectionId: string): Review {
  const pending = useDrafts(
    useShallow(({ drafts }) =>
      drafts.filter((draft) => awaitsReview(draft) && draft.values.collectionId === collectionId),
    ),
  );
  const [added, setAdded] = useState<Draft[]>([]);
  const [skipped, setSkipped] = useState<string[]>([]);
  const [chosenId, setChosenId] = useState<string>();
  const [carried, setCarried] = useState(() => blankItem(collectionId));
  const due = pending.filter(({ id }) => !skipped.includes(id));
  const current = pending.find(({ id }) => id === chosenId) ?? due[0];

  function show(target: Draft | undefined): void {
    const from = current && findDraft(current.id);
    const values = from ? { ...carriedForward(from.values), collectionId } : carried;
    setCarried(values);
    // Stored in the draft, so that what is carried survives a restart too.
    if (target && !target.touched) void changeDraft(target.id, { values });
    setChosenId(target?.id);
  }

  function showFollowing(): void {
    const others = due.filter((draft) => draft !== current);
    show(others.find(({ order }) => order > (current?.order ?? 0)) ?? others[0]);
  }

  const done = added.filter(({ id }) => !pending.some((draft) => draft.id === id));
  return {
    pending,
    added: done,
    all: [...done, ...pending].sort((a, b) => a.order - b.order),
    current,
    carried,
    show,
    next() {
      if (current) setAdded([...done, current]);
      showFollowing();
    },
    skip() {
      if (current) setSkipped([...skipped, current.id]);
      showFollowing();
    },
    discard() {
      showFollowing();
      if (current) void removeDraft(current.id);
    },
    reviewSkipped: () => setSkipped([]),
  };
}
