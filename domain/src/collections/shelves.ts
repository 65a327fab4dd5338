import type { Category } from '../core/categories.ts';
import type { Collection } from './collections.ts';

type Shelved = Pick<Collection, 'category' | 'pinned'>;

export type ShelfId = Category | 'pinned';

export interface ProfileShelf<Entry> {
  id: ShelfId;
  collections: Entry[];
}

/** The pinned shelf, then a shelf for each kind, in the order of its first collection. */
export function shelvesOf<Entry extends Shelved>(collections: readonly Entry[]): ProfileShelf<Entry>[] {
  const shelves = new Map<ShelfId, Entry[]>([['pinned', []]]);
  for (const collection of collections) {
    const id = collection.pinned ? 'pinned' : collection.category;
    const shelf = shelves.get(id) ?? [];
    shelf.push(collection);
    shelves.set(id, shelf);
  }
  return [...shelves].flatMap(([id, shelved]) => (shelved.length > 0 ? [{ id, collections: shelved }] : []));
}

/** The list with one entry taken to another place. */
export function movedTo<Entry>(entries: readonly Entry[], from: number, to: number): Entry[] {
  const moved = [...entries];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
