import type { Condition } from '@vitrine/domain/collections/conditions';
import type { ScannedPieces } from '@vitrine/domain/collections/naming';
import type { OwnCopy, Suggestion } from '@vitrine/domain/collections/suggestion';
import type { Category } from '@vitrine/domain/core/categories';
import { formatCount } from '@vitrine/domain/core/wording';

/** A cut that is waiting to be added. */
export interface RunPiece {
  key: string;
  url: string;
  pocket: number;
  suggestions?: Suggestion[];
  problem?: string;
  chosen?: Suggestion;
  /** The collector wants an item of its own, whatever they have already. */
  separate?: boolean;
}

export interface Step {
  piece: RunPiece;
  named: Suggestion;
  /** `counted` is a piece that its item's quantity already includes. */
  action: 'new' | 'photo' | 'one_more' | 'counted';
  copy?: OwnCopy;
}

export interface RunSettings {
  collectionId: string;
  condition: Condition | null;
}

export function nameOf({ chosen, suggestions }: RunPiece): Suggestion | undefined {
  return chosen ?? suggestions?.find(({ sure }) => sure);
}

/** The commonest kind among the pieces that were read. */
export function usualKind(pieces: readonly RunPiece[]): Category | undefined {
  const kinds = pieces
    .flatMap((piece) => (nameOf(piece) ?? piece.suggestions?.[0])?.category ?? [])
    .filter((kind) => kind !== 'other');
  const count = (kind: Category): number => kinds.filter((other) => other === kind).length;
  return [...new Set(kinds)].sort((a, b) => count(b) - count(a))[0];
}

function stepFor(piece: RunPiece, named: Suggestion, earlier: readonly Step[], run: RunSettings): Step {
  const isHere = ({ item }: OwnCopy): boolean => item.collectionId === run.collectionId;
  const isThisSlab = ({ item }: OwnCopy): boolean =>
    item.private?.certificate
      ? item.private.certificate === named.certificate
      : item.grade?.grade === named.grade?.grade;
  const copies = (piece.separate ? [] : named.copies)
    .filter(named.grade ? isThisSlab : ({ item }) => !item.grade)
    .sort((a, b) => Number(isHere(b)) - Number(isHere(a)));
  const seen = ({ item }: OwnCopy): number => earlier.filter(({ copy }) => copy?.item.id === item.id).length;
  const unphotographed = copies.filter(({ item }) => item.photoUrls.length === 0);
  // A further piece in another For Sale collection would go on sale unasked.
  const takesAnother = (copy: OwnCopy): boolean =>
    !named.grade &&
    (isHere(copy) || !copy.forSale) &&
    [null, run.condition ?? copy.item.condition].includes(copy.item.condition);
  const options = [
    ['photo', unphotographed.find((copy) => seen(copy) === 0)],
    ['counted', unphotographed.find((copy) => seen(copy) < copy.item.quantity)],
    ['counted', copies.find(({ item }) => named.certificate && item.private?.certificate)],
    ['one_more', copies.find(takesAnother)],
  ] as const;
  const [action = 'new', copy] = options.find(([, copy]) => copy) ?? [];
  return { piece, named, action, copy };
}

/** What adding would do with each piece that has a name. */
export function planRun(pieces: readonly RunPiece[], run: RunSettings): Step[] {
  const steps: Step[] = [];
  for (const piece of pieces) {
    const named = nameOf(piece);
    if (named) steps.push(stepFor(piece, named, steps, run));
  }
  return steps;
}

export function needOf({ wanted, fillsGap }: Suggestion): string {
  return [fillsGap && 'fills a gap', wanted && 'on your wants'].filter(Boolean).join(' · ');
}

export function noteOn({ named, action, copy }: Step, collectionId: string): string {
  const elsewhere = copy && copy.item.collectionId !== collectionId ? ` in ${copy.collectionName}` : '';
  const owned = named.copies.reduce((sum, { item }) => sum + item.quantity, 0);
  const photographed = copy?.item.photoUrls.length ? ', already with a photo' : '';
  return {
    photo: `photo for your imported row${elsewhere}`,
    counted: `already counted${elsewhere}`,
    one_more: `you have ${formatCount(owned)}${photographed}: add one more${elsewhere}`,
    new: needOf(named) || (owned > 0 ? `you have ${formatCount(owned)}: this is kept apart` : ''),
  }[action];
}

/** New items need the run's condition, so without one there is nothing to send for them. */
export function requestFor(
  steps: readonly Step[],
  { collectionId, condition }: RunSettings,
): ScannedPieces | undefined {
  const request: ScannedPieces = { items: [], photos: [], oneMoreOf: [] };
  for (const { piece, named, action, copy } of steps) {
    if (copy && action === 'photo') request.photos.push({ itemId: copy.item.id, url: piece.url });
    if (copy && action === 'one_more') request.oneMoreOf.push(copy.item.id);
    if (action !== 'new') continue;
    if (!condition) return undefined;
    const { title, category, details, year, grade, barcode, certificate } = named;
    const facts = { title, category, details, year, grade, barcode, private: { certificate } };
    request.items.push({ ...facts, collectionId, condition, photoUrls: [piece.url], pocket: piece.pocket });
  }
  return request;
}
