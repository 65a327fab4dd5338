import type { ItemFields } from '@vitrine/domain/collections/adding/item_form';
import type { ItemChanges } from '@vitrine/domain/collections/items';
import type { TypedItem } from '@vitrine/domain/collections/adding/typed_item';
import type { LocalPhoto } from './local_file';

export interface DraftPhoto {
  id: string;
  /** Describes the device's own copy. Its place is not stored: an update of the app can move it. */
  copy?: Omit<LocalPhoto, 'uri'>;
  /** Set once the server has it. */
  url?: string;
}

export type DraftWrite =
  | { kind: 'create'; fields: ItemFields }
  | { kind: 'edit'; itemId: string; changes: ItemChanges; withPhotos: boolean }
  | { kind: 'copy'; itemId: string; title: string };

/** An item that is on this device and not yet on the server. */
export interface Draft {
  /** Also the Idempotency-Key of its write, so one draft can only ever make one item. */
  id: string;
  order: number;
  /** Where it was begun, and so where it is picked up again. */
  slot: string;
  values: TypedItem;
  photos: DraftPhoto[];
  /** Whether the collector has entered anything, as opposed to what was filled in for them. */
  touched: boolean;
  /** What an existing item looked like when its editing began. */
  original?: { itemId: string; values: TypedItem; photoIds: string[] };
  /** Where a new item goes in its binder, if that pocket is still empty. */
  pocket?: number;
  /** Set by saving: the draft is then in the queue. */
  write?: DraftWrite;
  /** When it was saved. One item's writes go in this order. */
  queuedAt?: number;
  /** What was in the queue when it was opened again. That goes back unless it is saved anew. */
  reopened?: Required<Pick<Draft, 'write' | 'values' | 'photos'>>;
  /** The write may have reached the server, so nothing in it can change until the server answers. */
  frozen?: boolean;
  /** Why the server refused it. */
  problem?: string;
}
