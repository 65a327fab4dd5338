import { closeSync, openSync, writeFileSync } from 'node:fs';
import type { SaleFacts } from '@vitrine/domain/collections/sales';
import type { Replacement, NewFacts } from '@vitrine/domain/collections/item_facts';
import type { ZipSpan } from '../files/zip.ts';

/** What one transaction writes. */
export interface Batch {
  /** A photo that the archive lacks is null. */
  added: (NewFacts & { photos?: (ZipSpan | null)[]; sales?: SaleFacts[] })[];
  changed: Replacement[];
}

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

  add(item: Batch['added'][number]): void {
    this.#batch.added.push(item);
    this.#weigh(1 + (item.sales?.length ?? 0) + (item.photos?.length ?? 0) * ITEMS_PER_PHOTO);
  }

  change(item: Replacement): void {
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
