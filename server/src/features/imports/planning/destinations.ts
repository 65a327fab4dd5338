import type { Visibility } from '@vitrine/domain/collections/collections';
import { IMPORT_LIMITS, type ImportChoices, type ImportPreview } from '@vitrine/domain/collections/imports';
import { invalidField } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { shorten } from '../reading/cells.ts';

export interface KnownCollection {
  id: string;
  name: string;
  visibility: Visibility;
}

export type Destination = ImportPreview['destinations'][number];

const NAME_LENGTH = 60;

/** Finds the collection for each name that a file uses. */
export class Destinations {
  readonly byName = new Map<string, Destination>();
  readonly sameNamed = new Set<string>();
  readonly #known: Map<string, KnownCollection>;
  readonly #taken: Set<string>;
  readonly #picked: KnownCollection | undefined;
  readonly #updateSameNamed: boolean;

  constructor(known: KnownCollection[], { collectionId, updateSameNamed = false }: ImportChoices) {
    this.#known = new Map(known.map((collection) => [collection.name.toLowerCase(), collection]));
    this.#taken = new Set(this.#known.keys());
    this.#picked = known.find(({ id }) => id === collectionId);
    this.#updateSameNamed = updateSameNamed;
  }

  for(wanted: string): Destination {
    const name = shorten(wanted, NAME_LENGTH);
    const namesake = this.#known.get(name.toLowerCase());
    if (namesake) this.sameNamed.add(namesake.name);
    const key = this.#picked ? '' : name.toLowerCase();
    const destination =
      this.byName.get(key) ??
      this.#open(name, this.#picked ?? (this.#updateSameNamed ? namesake : undefined));
    this.byName.set(key, destination);
    return destination;
  }

  #open(wanted: string, existing: KnownCollection | undefined): Destination {
    if (this.byName.size >= IMPORT_LIMITS.collections)
      throw invalidField(
        'mapping',
        `That would make more than ${IMPORT_LIMITS.collections} collections. Map the column to Kept in.`,
      );
    if (existing) return { ...existing, isNew: false, added: 0 };
    let name = wanted;
    for (let copy = 2; this.#taken.has(name.toLowerCase()); copy++)
      name = `${shorten(wanted, NAME_LENGTH - 7)} (${copy})`;
    this.#taken.add(name.toLowerCase());
    return { id: newId(), name, visibility: 'private', isNew: true, added: 0 };
  }
}
