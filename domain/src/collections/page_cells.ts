import { PAGE_COLUMNS, type PocketsPerPage } from './pocket_rules.ts';
import { centreOf, levelled, type Quad } from './quads.ts';

/** A pocket's pitch, in sizes of its card. */
const USUAL_PITCH = 1.12;

/** Each cut's place along one axis, from 0, or nothing if they do not lie in at most `count` lines. */
function placesAlong(
  quads: readonly Quad[],
  axis: 0 | 1,
  count: number,
  middle: number,
): number[] | undefined {
  const extents = quads
    .map((quad) => quad.map((corner) => corner[axis]))
    .map((at) => Math.max(...at) - Math.min(...at));
  const pitch = (USUAL_PITCH * extents.reduce((sum, extent) => sum + extent)) / quads.length;
  const centres = quads.map((quad) => centreOf(quad)[axis]);
  const [first, last] = [Math.min(...centres), Math.max(...centres)];
  const steps = Math.round((last - first) / pitch);
  if (steps >= count) return undefined;
  // People aim at the middle of a page, which tells on which side an empty row or column lies.
  const before = Math.round((count - 1 - steps) / 2 + ((first + last) / 2 - middle) / pitch);
  const offset = Math.max(0, Math.min(count - 1 - steps, before));
  return centres.map((centre) => offset + (steps && Math.round((steps * (centre - first)) / (last - first))));
}

/**
 * The pocket of each cut on its binder page, from 0, so that empty pockets stay empty. Quads are in pixels.
 * Nothing for pieces that do not lie as such a page does.
 */
export function cellsOnPage(
  quads: readonly Quad[],
  photo: { width: number; height: number },
  perPage: PocketsPerPage,
): number[] | undefined {
  if (quads.length < 3) return undefined;
  const across = PAGE_COLUMNS[perPage];
  const level = levelled(quads);
  const [flat, middle] = [
    quads.map((quad) => quad.map(level) as Quad),
    level([photo.width / 2, photo.height / 2]),
  ];
  const columns = placesAlong(flat, 0, across, middle[0]);
  const rows = placesAlong(flat, 1, perPage / across, middle[1]);
  const cells = rows && columns?.map((column, at) => (rows[at] ?? 0) * across + column);
  return new Set(cells).size === quads.length ? cells : undefined;
}
