import type { Collection } from '@vitrine/domain/collections/collections';
import { PAGE_COLUMNS } from '@vitrine/domain/collections/pocket_rules';
import { KIND_SHAPES } from '@vitrine/domain/core/shapes';

/** Around a page's pockets, and between them. */
export const PAGE_MARGIN = 10;
const SEAM = 6;
const PRICE_HEIGHT = 18;
const SPREAD_FROM = 680;
const SMALLEST_POCKET = 44;

export interface Size {
  width: number;
  height: number;
}

export interface BinderGeometry {
  /** How many pages lie open: two in a wide window. */
  pages: 1 | 2;
  perPage: number;
  columns: number;
  page: Size;
  pocket: Size;
  /** The rest of a pocket is for its price. */
  artHeight: number;
}

/** The largest binder that fits the room. */
export function binderGeometry(
  { pocketsPerPage: perPage, category, mode }: Pick<Collection, 'pocketsPerPage' | 'category' | 'mode'>,
  room: Size,
): BinderGeometry {
  const pages = room.width >= SPREAD_FROM ? 2 : 1;
  const columns = PAGE_COLUMNS[perPage];
  const rows = perPage / columns;
  const [shape, price] = [KIND_SHAPES[category], mode === 'for_sale' ? PRICE_HEIGHT : 0];
  const trim = (count: number): number => 2 * PAGE_MARGIN + (count - 1) * SEAM;
  const widest = Math.min(
    (room.width / pages - trim(columns)) / columns,
    ((room.height - trim(rows)) / rows - price) * shape,
  );
  const width = Math.max(SMALLEST_POCKET, Math.floor(widest));
  const artHeight = Math.floor(width / shape);
  const height = artHeight + price;
  const page = { width: columns * width + trim(columns), height: rows * height + trim(rows) };
  return { pages, perPage, columns, page, pocket: { width, height }, artHeight };
}

/** Where a pocket is on its page. */
export function pocketCorner(
  { perPage, columns, pocket: size }: BinderGeometry,
  pocket: number,
): { left: number; top: number } {
  return {
    left: PAGE_MARGIN + (pocket % columns) * (size.width + SEAM),
    top: PAGE_MARGIN + Math.floor((pocket % perPage) / columns) * (size.height + SEAM),
  };
}

/** Which of the open pockets is at a point, counted from the first of them. A seam belongs to the nearer. */
export function pocketAt(
  { pages, perPage, columns, page }: BinderGeometry,
  x: number,
  y: number,
): number | undefined {
  if (x < 0 || y < 0 || x >= pages * page.width || y >= page.height) return undefined;
  const nearest = (at: number, length: number, count: number): number => {
    const inset = PAGE_MARGIN - SEAM / 2;
    return Math.min(count - 1, Math.max(0, Math.floor(((at - inset) / (length - 2 * inset)) * count)));
  };
  const row = nearest(y, page.height, perPage / columns);
  return Math.floor(x / page.width) * perPage + row * columns + nearest(x % page.width, page.width, columns);
}

/** The pages that lie open with this one. */
export function openPages({ pages }: Pick<BinderGeometry, 'pages'>, page: number): [number, ...number[]] {
  const first = page - ((page - 1) % pages);
  return pages === 1 ? [first] : [first, first + 1];
}

/** A step from whichever page was last asked for, so that quick presses all count. */
export const turnedBy =
  (by: 1 | -1, geometry: BinderGeometry, pageCount: number) =>
  (page: number): number => {
    const next = openPages(geometry, Math.min(page, pageCount))[0] + by * geometry.pages;
    return next >= 1 && next <= pageCount ? next : page;
  };
