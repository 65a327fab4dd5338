import type { Entry } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes } from '@vitrine/domain/checklists/routes';
import { bulkRoutes } from '@vitrine/domain/collections/bulk';
import { itemRoutes } from '@vitrine/domain/collections/items';
import { countOf } from '@vitrine/domain/core/wording';
import { useRef, useState } from 'react';
import { announce, announceError, announceSaved, feelSaved } from '@/hooks/feedback';
import { useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { randomKey } from '@/services/api/ids';

export interface Destination {
  id: string;
  name: string;
}

export interface Ticking {
  /** Set while ticking. */
  into: Destination | undefined;
  /** The item made for each entry that was ticked, or null while it is on its way. */
  ticked: Record<string, string | null | undefined>;
  start(into: Destination): void;
  toggle(entry: Entry): void;
  finish(): void;
}

export function useTicking(checklistId: string): Ticking {
  const refresh = useRefresh();
  const [into, start] = useState<Destination>();
  const [ticked, setTicked] = useState<Ticking['ticked']>({});
  // Kept until the server answers, so that ticking again after a lost reply adds nothing.
  const unanswered = useRef<Record<string, string>>({});
  const mark = (entryId: string, itemId: string | null | undefined): void =>
    setTicked((before) => ({ ...before, [entryId]: itemId }));

  async function add(entryId: string, collectionId: string): Promise<string> {
    const idempotencyKey = (unanswered.current[entryId + collectionId] ??= randomKey());
    const item = await call(
      checklistRoutes.tick,
      { params: { id: checklistId }, body: { entryId, collectionId } },
      { idempotencyKey },
    );
    delete unanswered.current[entryId + collectionId];
    return item.id;
  }

  async function toggle({ id }: Entry): Promise<void> {
    const before = ticked[id];
    if (!into || before === null) return;
    mark(id, null);
    feelSaved();
    try {
      mark(id, await (before ? call(itemRoutes.trash, { params: { id: before } }) : add(id, into.id)));
    } catch (error) {
      mark(id, before);
      announceError(error);
    }
    await refresh('collections');
  }

  async function undo(ids: string[]): Promise<void> {
    await call(bulkRoutes.apply, { body: { action: 'trash', ids } });
    announce(`Moved ${countOf(ids.length, 'item')} to the Trash.`);
    setTicked({});
    await refresh('collections', 'checklists', 'wants');
  }

  function finish(): void {
    const ids = Object.values(ticked).flatMap((itemId) => itemId ?? []);
    if (ids.length > 0)
      announceSaved(`Added ${countOf(ids.length, 'item')} to ${into?.name}.`, {
        label: 'Undo',
        onPress: () => void undo(ids).catch(announceError),
      });
    start(undefined);
    // The ticks stay until the slots have caught up with them.
    void refresh('checklists', 'wants').then(() => setTicked({}));
  }

  return { into, ticked, start, finish, toggle: (entry) => void toggle(entry) };
}
