import { closeSync, openSync, writeFileSync } from 'node:fs';
import type { SaleFacts } from '@vitrine/domain/collections/sales';
import type { Replacement, NewFacts } from '@vitrine/domain/collections/item_facts';
import type { ZipSpan } from '../files/zip.ts';
import type { ArchivedLaterPieces, ArchivedValue } from '../own_format.ts';
import type { RememberedRow, Said } from './known_items.ts';

export interface Addition extends NewFacts, Said {
  /** A photo that the archive lacks is null. */
  photos?: (ZipSpan | null)[];
  sales?: SaleFacts[];
  pocket?: number;
  values?: Omit<ArchivedValue, 'itemId'>[];
  laterPieces?: ArchivedLaterPieces[];
}

export interface ItemChange extends Replacement {
  /** Of the rows that make the change. */
  quantities?: number[];
  /** The day of its value, where the file names one. */
  valueOn?: string;
  /** It changes nothing, but says that the value still stood on that day. */
  confirmsValue?: boolean;
  /** Set where nothing changes that a buyer sees. */
  evenIfHeld?: boolean;
  remembered?: RememberedRow[];
}

/** What one transaction writes. A run that release 0.1 began has none of the optional parts. */
export interface Batch {
  added: Addition[];
  changed: ItemChange[];
  /** Rows that change nothing. */
  remembered?: RememberedRow[];
  /** Rows that went into an added item beside its first. */
  repeats?: number;
}

export type Steps = Pick<PlanFile, 'add' | 'change' | 'remember'>;

const BATCH_ITEMS = 1000;
/** Storing a photo takes about as long as this many items. */
const ITEMS_PER_PHOTO = 100;

/** Writes batches as JSON, one after another, so that a run can read each by its byte range. */
export class PlanFile implements Disposable {
  readonly #file: number;
  readonly #ends: number[] = [];
  #batch: Batch = { added: [], changed: [] };
  #weight = 0;

  constructor(path: string) {
    this.#file = openSync(path, 'w');
  }

  add(item: Addition, rows: number): void {
    this.#batch.repeats = (this.#batch.repeats ?? 0) + rows - 1;
    this.#batch.added.push(item);
    this.#weigh(1 + (item.sales?.length ?? 0) + (item.photos?.length ?? 0) * ITEMS_PER_PHOTO);
  }

  remember(row: RememberedRow): void {
    (this.#batch.remembered ??= []).push(row);
    this.#weigh(1);
  }

  change(item: ItemChange): void {
    this.#batch.changed.push(item);
    this.#weigh(1);
  }

  /** Returns the byte at which each batch ends. */
  finish(): number[] {
    if (this.#weight > 0) this.#flush();
    return this.#ends;
  }

  [Symbol.dispose](): void {
    closeSync(this.#file);
  }

  #weigh(weight: number): void {
    this.#weight += weight;
    if (this.#weight >= BATCH_ITEMS) this.#flush();
  }

  #flush(): void {
    const bytes = Buffer.from(JSON.stringify(this.#batch));
    writeFileSync(this.#file, bytes);
    this.#ends.push((this.#ends.at(-1) ?? 0) + bytes.length);
    this.#batch = { added: [], changed: [] };
    this.#weight = 0;
  }
}
