export type Point = [x: number, y: number];

/** A piece's corners, clockwise from its own top left. */
export type Quad = [Point, Point, Point, Point];

export function boxQuad(left: number, top: number, right: number, bottom: number): Quad {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export const WHOLE_PHOTO = boxQuad(0, 0, 1, 1);

export function mapQuad(quad: Quad, move: (corner: Point, index: number) => Point): Quad {
  return quad.map(move) as Quad;
}

export function scaleQuad(quad: Quad, width: number, height: number): Quad {
  return mapQuad(quad, ([x, y]) => [x * width, y * height]);
}

export function clampPoint([x, y]: Point): Point {
  return [Math.min(1, Math.max(0, x)), Math.min(1, Math.max(0, y))];
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function centreOf([a, b, c, d]: Quad): Point {
  return [(a[0] + b[0] + c[0] + d[0]) / 4, (a[1] + b[1] + c[1] + d[1]) / 4];
}

export function sizeOf([a, b, c, d]: Quad): { width: number; height: number } {
  return { width: (distance(a, b) + distance(d, c)) / 2, height: (distance(a, d) + distance(b, c)) / 2 };
}

/** Positive when `point` is on the inner side of a clockwise edge. */
export function sideOf(from: Point, to: Point, point: Point): number {
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
}

export function edgesOf(polygon: readonly Point[]): [Point, Point][] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length] ?? point]);
}

/** Negative when the corners run anticlockwise. */
export function areaOf(polygon: readonly Point[]): number {
  return edgesOf(polygon).reduce((sum, [from, to]) => sum + sideOf([0, 0], from, to), 0) / 2;
}

export function isConvex([a, b, c, d]: Quad): boolean {
  return sideOf(a, b, c) > 0 && sideOf(b, c, d) > 0 && sideOf(c, d, a) > 0 && sideOf(d, a, b) > 0;
}

/** The same outline, whose cut comes out a quarter turn clockwise. */
export function turnQuad([a, b, c, d]: Quad): Quad {
  return [d, a, b, c];
}

/** The perspective that takes the unit square to a quad, as the first eight entries of its matrix. */
export function perspectiveOf([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: Quad): Record<
  'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h',
  number
> {
  const [skewX, skewY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - (x3 - x2) * skewY) / determinant;
  const h = ((x1 - x2) * skewY - skewX * (y1 - y2)) / determinant;
  return {
    a: x1 - x0 + g * x1,
    b: x3 - x0 + h * x3,
    c: x0,
    d: y1 - y0 + g * y1,
    e: y3 - y0 + h * y3,
    f: y0,
    g,
    h,
  };
}

/** A part of a quad, given in that quad's own coordinates from 0 to 1, in perspective. */
export function partOf(quad: Quad, part: Quad): Quad {
  const { a, b, c, d, e, f, g, h } = perspectiveOf(quad);
  return mapQuad(part, ([u, v]) => {
    const depth = g * u + h * v + 1;
    return [(a * u + b * v + c) / depth, (d * u + e * v + f) / depth];
  });
}

/** The pockets of a page with `side` rows and columns, in reading order. */
export function gridQuads(page: Quad, side: number): Quad[] {
  return Array.from({ length: side * side }, (_, index) => {
    const [column, row] = [index % side, Math.floor(index / side)];
    return partOf(page, boxQuad(column / side, row / side, (column + 1) / side, (row + 1) / side));
  });
}

/** Gives a function that takes out of any point the tilt that these quads share. */
export function levelled(quads: readonly Quad[]): (point: Point) => Point {
  // Four times the angle is the same whichever way up a cut is.
  const turns = quads.map(([a, b]) => 4 * Math.atan2(b[1] - a[1], b[0] - a[0]));
  const total = (of: (turn: number) => number): number => turns.reduce((sum, turn) => sum + of(turn), 0);
  const tilt = Math.atan2(total(Math.sin), total(Math.cos)) / 4;
  return ([x, y]) => [x * Math.cos(tilt) + y * Math.sin(tilt), y * Math.cos(tilt) - x * Math.sin(tilt)];
}

/** Row by row and left to right, also when the page is tilted. Quads are in pixels. */
export function inReadingOrder<Entry>(entries: readonly Entry[], quadOf: (entry: Entry) => Quad): Entry[] {
  const level = levelled(entries.map(quadOf));
  const placed = entries.map((entry) => {
    const quad = mapQuad(quadOf(entry), level);
    const [x, y] = centreOf(quad);
    return { entry, x, y, bottom: Math.max(...quad.map((corner) => corner[1])) };
  });
  const rows: (typeof placed)[] = [];
  for (const piece of placed.sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row?.every((other) => piece.y < other.bottom)) row.push(piece);
    else rows.push([piece]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.x - b.x).map(({ entry }) => entry));
}
