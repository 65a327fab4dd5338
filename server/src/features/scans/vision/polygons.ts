import {
  areaOf,
  centreOf,
  distance,
  edgesOf,
  mapQuad,
  perspectiveOf,
  sideOf,
  sizeOf,
  turnQuad,
  type Point,
  type Quad,
} from '@vitrine/domain/collections/quads';

export function between(from: Point, to: Point, share: number): Point {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export function crossing([a, b]: [Point, Point], [c, d]: [Point, Point]): Point {
  const [before, after] = [sideOf(c, d, a), sideOf(c, d, b)];
  return between(a, b, before / (before - after));
}

function reachOf(quad: Quad): number {
  return Math.max(distance(quad[0], quad[2]), distance(quad[1], quad[3])) * 0.6;
}

/** The area that two clockwise, convex quads have in common. */
export function sharedArea(first: Quad, second: Quad): number {
  if (distance(centreOf(first), centreOf(second)) > reachOf(first) + reachOf(second)) return 0;
  let shared: Point[] = first;
  for (const cut of edgesOf(second)) {
    shared = edgesOf(shared).flatMap((edge) => {
      const [startsInside, endsInside] = edge.map((end) => sideOf(...cut, end) >= 0);
      return [
        ...(startsInside ? [edge[0]] : []),
        ...(startsInside === endsInside ? [] : [crossing(edge, cut)]),
      ];
    });
  }
  return areaOf(shared);
}

/** Intersection over union. */
export function overlap(first: Quad, second: Quad): number {
  const shared = sharedArea(first, second);
  return shared / (areaOf(first) + areaOf(second) - shared);
}

/** Starts at the corner that makes the cut come out closest to how it lies in the photo. */
export function upright(quad: Quad): Quad {
  const rightwards = ([a, b]: Quad): number => (b[0] - a[0]) / distance(a, b);
  let best = quad;
  for (let turned = turnQuad(quad), turns = 1; turns < 4; turned = turnQuad(turned), turns++) {
    if (rightwards(turned) > rightwards(best)) best = turned;
  }
  return best;
}

/** Drops a hull's edges, cheapest first, by extending their neighbours. Rounded corners come out square. */
export function enclosingQuad(hull: Point[]): Quad | undefined {
  const corners = areaOf(hull) > 0 ? [...hull] : hull.toReversed();
  const at = (index: number): Point => corners[(index + corners.length) % corners.length] ?? [0, 0];
  while (corners.length > 4) {
    let cheapest = { index: -1, added: Infinity, corner: at(0) };
    for (let index = 0; index < corners.length; index++) {
      const corner = crossing([at(index - 1), at(index)], [at(index + 1), at(index + 2)]);
      const added = -sideOf(at(index), at(index + 1), corner);
      if (added >= 0 && added < cheapest.added) cheapest = { index, added, corner };
    }
    if (cheapest.index < 0) return undefined;
    corners[cheapest.index] = cheapest.corner;
    corners.splice((cheapest.index + 1) % corners.length, 1);
  }
  return corners.length === 4 ? upright(corners as Quad) : undefined;
}

/** A phone's main camera, as a share of the photo's long edge. */
const FOCAL_LENGTH = 0.8;
const PLAIN_PERSPECTIVE = 0.04;

/** The real width over height of the rectangle that a quad shows, with its foreshortening undone. */
export function realAspect(quad: Quad, photo: { width: number; height: number }): number {
  const centred = mapQuad(quad, ([x, y]) => [x - photo.width / 2, y - photo.height / 2]);
  const { a, b, d, e, g, h } = perspectiveOf(centred);
  if (Math.hypot(g, h) < PLAIN_PERSPECTIVE) return sizeOf(quad).width / sizeOf(quad).height;
  const focal = FOCAL_LENGTH * Math.max(photo.width, photo.height);
  return Math.hypot(a, d, g * focal) / Math.hypot(b, e, h * focal);
}
