import type { Item } from '@vitrine/domain/collections/items';
import type { Suggestion } from '@vitrine/domain/collections/suggestion';
import type { LocalPhoto } from '@/types/local_file';

export type PairedItem = Pick<Item, 'id' | 'title' | 'category' | 'details'>;

/** A photo that waits to be confirmed. It has a `url` once it is uploaded. */
export interface Shot {
  key: string;
  /** Shared by photos that were picked or cut together. */
  group?: string;
  url?: string;
  local?: LocalPhoto;
  problem?: string;
  item?: PairedItem;
  /** What its print said, and the rows that this may be. */
  read?: { title?: string; sure: boolean; rows: PairedItem[] };
  /** Set once its group has been placed. From then on only the collector moves it. */
  settled?: boolean;
}

export const paired = ({ id, title, category, details }: PairedItem): PairedItem => ({
  id,
  title,
  category,
  details,
});

export function freeRows<Row extends PairedItem>(rows: readonly Row[], shots: readonly Shot[]): Row[] {
  const taken = new Set(shots.map(({ item }) => item?.id));
  return rows.filter(({ id }) => !taken.has(id));
}

/** A shot takes its row by itself only when that row is the best answer and has no rival. */
export function withReading(
  shots: readonly Shot[],
  shot: Shot,
  suggestions: Suggestion[],
  collectionId: string,
): Shot {
  const [best = [], ...others] = suggestions.map(({ copies }) =>
    copies.flatMap(({ item }) =>
      item.collectionId === collectionId && item.photoUrls.length === 0 ? paired(item) : [],
    ),
  );
  const read = {
    title: suggestions[0]?.title,
    sure: suggestions[0]?.sure ?? false,
    rows: [best, ...others].flat(),
  };
  // A row that has its photo is a rival too, since a page may be scanned twice.
  const hasRival = suggestions
    .slice(1)
    .flatMap(({ copies }) => copies)
    .some(({ item }) => item.collectionId === collectionId && !best.some(({ id }) => id === item.id));
  return {
    ...shot,
    read,
    item: shot.item ?? (read.sure || !hasRival ? freeRows(best, shots)[0] : undefined),
  };
}

/** Gives the shots that `takesNext` the next free rows. */
export function placedInOrder(
  shots: readonly Shot[],
  rows: readonly PairedItem[],
  takesNext: (shot: Shot) => boolean,
): Shot[] {
  const free = freeRows(rows, shots).map(paired);
  return shots.map((shot) =>
    !shot.item && takesNext(shot) ? { ...shot, item: free.shift(), settled: true } : shot,
  );
}

/** The first group that waits, once all of it is read. */
export function groupToSettle(shots: readonly Shot[]): Shot[] {
  const waiting = shots.filter(({ settled }) => !settled);
  const group = waiting.filter((shot) => shot.group === waiting[0]?.group);
  return group.every(({ read }) => read) ? group : [];
}

/** Photos whose print named no row were taken in the list's order. Where any did, the order says nothing. */
export function withGroupSettled(shots: readonly Shot[], rows: readonly PairedItem[]): Shot[] {
  const group = groupToSettle(shots);
  const isInGroup = (shot: Shot): boolean => group.some(({ key }) => key === shot.key);
  const inOrder = group.every(({ read }) => !read?.sure && read?.rows.length === 0);
  return placedInOrder(shots, rows, (shot) => inOrder && isInGroup(shot)).map((shot) =>
    isInGroup(shot) ? { ...shot, settled: true } : shot,
  );
}

/** Whatever shot had that row gets the one that this leaves. */
export function movedTo(shots: readonly Shot[], key: string, row: PairedItem | undefined): Shot[] {
  const left = shots.find((shot) => shot.key === key)?.item;
  return shots.map((shot) => {
    if (shot.key === key) return { ...shot, item: row && paired(row), settled: true };
    return row && shot.item?.id === row.id ? { ...shot, item: left } : shot;
  });
}
