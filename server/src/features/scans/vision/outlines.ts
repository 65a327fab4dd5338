import { areaOf, type Point, type Quad } from '@vitrine/domain/collections/quads';
import { cv, withMemory, type Keep, type Mat } from './opencv.ts';
import { matOf } from './picture.ts';
import { type Picture } from './pixels.ts';
import { enclosingQuad } from './polygons.ts';

const BRIGHTNESS_LEVELS = [25, 40, 55, 70, 90, 110, 130, 150, 175, 200, 225];
const COLOUR_LEVELS = [15, 28, 45, 70];
const EDGE_LEVELS = [25, 60, 130];
const LEAST_FILL = 0.88;

/** No one threshold parts every card from its ground, so this yields many, in one reused mask. */
function* masksOf(picture: Picture, keep: Keep): Generator<Mat> {
  const fresh = (): Mat => keep(new cv.Mat());
  const [colour, grey, strongest, weakest, mask] = [matOf(picture, keep), fresh(), fresh(), fresh(), fresh()];
  const square = keep(cv.Mat.ones(3, 3, cv.CV_8U));
  cv.GaussianBlur(colour, colour, new cv.Size(3, 3), 0);
  cv.cvtColor(colour, grey, cv.COLOR_RGB2GRAY);
  const channels = keep(new cv.MatVector());
  cv.split(colour, channels);
  const [red, green, blue] = [keep(channels.get(0)), keep(channels.get(1)), keep(channels.get(2))];
  cv.max(red, green, strongest);
  cv.max(strongest, blue, strongest);
  cv.min(red, green, weakest);
  cv.min(weakest, blue, weakest);
  const vividness = fresh();
  cv.subtract(strongest, weakest, vividness);

  const thresholds = [
    ...BRIGHTNESS_LEVELS.map((level, index) => [index % 2 ? strongest : grey, level] as const),
    ...COLOUR_LEVELS.map((level) => [vividness, level] as const),
  ];
  for (const [plane, level] of thresholds) {
    cv.threshold(plane, mask, level, 255, cv.THRESH_BINARY);
    // Parts a card from the thin shine of a pocket's seam.
    cv.morphologyEx(mask, mask, cv.MORPH_OPEN, square);
    yield mask;
  }
  for (const share of [0.03, 0.12]) {
    const window = 2 * Math.ceil((Math.max(picture.width, picture.height) * share) / 2) + 1;
    for (const margin of [6, -6]) {
      cv.adaptiveThreshold(grey, mask, 255, cv.ADAPTIVE_THRESH_MEAN_C, cv.THRESH_BINARY, window, margin);
      yield mask;
    }
  }
  for (const level of EDGE_LEVELS) {
    cv.Canny(colour, mask, level / 2, level);
    yield mask;
    cv.dilate(mask, mask, square);
    yield mask;
  }
}

const BUSY_LEVELS = [10, 18, 32];
const BUSY_GAP = 0.035;
/** As a share of the picture. A smaller busy patch is a detail of the piece. */
const SMALLEST_BUSY = 0.15;

/**
 * Where the picture is printed on. A borderless card is lighter than its table here and darker there, so that no
 * threshold outlines it. This would join neighbours, and so suits only a piece that lies alone.
 */
function* busyMasksOf(picture: Picture, keep: Keep): Generator<Mat> {
  const [change, mask] = [matOf(picture, keep), keep(new cv.Mat())];
  const square = (side: number): Mat => keep(cv.Mat.ones(side, side, cv.CV_8U));
  cv.morphologyEx(change, change, cv.MORPH_GRADIENT, square(3));
  cv.cvtColor(change, change, cv.COLOR_RGB2GRAY);
  const gap = square(2 * Math.round((Math.max(picture.width, picture.height) * BUSY_GAP) / 2) + 1);
  for (const level of BUSY_LEVELS) {
    cv.threshold(change, mask, level, 255, cv.THRESH_BINARY);
    cv.morphologyEx(mask, mask, cv.MORPH_CLOSE, gap);
    // Takes off the grain of a table.
    cv.morphologyEx(mask, mask, cv.MORPH_OPEN, gap);
    yield mask;
  }
}

function quadAround(contour: Mat, hull: Mat, smallestArea: number): Quad | undefined {
  const box = cv.boundingRect(contour);
  if (box.width * box.height < smallestArea) return undefined;
  cv.convexHull(contour, hull);
  const area = cv.contourArea(hull);
  if (area < smallestArea) return undefined;
  cv.approxPolyDP(hull, hull, 1, true);
  const values = hull.data32S;
  const points = Array.from({ length: hull.rows }, (_, at): Point => [
    (values[at * 2] ?? 0) + 0.5,
    (values[at * 2 + 1] ?? 0) + 0.5,
  ]);
  const quad = enclosingQuad(points);
  return quad && area / areaOf(quad) >= LEAST_FILL ? quad : undefined;
}

/** Every four-sided shape that some threshold shows, with many repeats. */
export function findOutlines(picture: Picture, smallestShare: number, alone: boolean): Quad[] {
  return withMemory((keep) => {
    const [contours, nesting, hull] = [keep(new cv.MatVector()), keep(new cv.Mat()), keep(new cv.Mat())];
    const quads: Quad[] = [];
    function collect(masks: Iterable<Mat>, share: number): void {
      const smallestArea = picture.width * picture.height * share;
      for (const mask of masks) {
        cv.findContours(mask, contours, nesting, cv.RETR_LIST, cv.CHAIN_APPROX_SIMPLE);
        for (let index = 0, count = contours.size(); index < count; index++) {
          const contour = contours.get(index);
          const quad = contour.rows >= 4 ? quadAround(contour, hull, smallestArea) : undefined;
          contour.delete();
          if (quad) quads.push(quad);
        }
      }
    }
    collect(masksOf(picture, keep), smallestShare);
    if (alone) collect(busyMasksOf(picture, keep), SMALLEST_BUSY);
    return quads;
  });
}

const STRONG_EDGE = 130;

/** The outline of all strong edges together. It stands for a pale box on a pale table, whose own sides do not show. */
export function outlineOfPrint(picture: Picture): Quad | undefined {
  return withMemory((keep) => {
    const [colour, edges, hull] = [matOf(picture, keep), keep(new cv.Mat()), keep(new cv.Mat())];
    cv.GaussianBlur(colour, colour, new cv.Size(3, 3), 0);
    cv.Canny(colour, edges, STRONG_EDGE, 1.5 * STRONG_EDGE);
    const ends = Array.from({ length: picture.height }, (_, y) => {
      const row = edges.data.subarray(y * picture.width, (y + 1) * picture.width);
      return row.includes(255) ? [row.indexOf(255), y, row.lastIndexOf(255), y] : [];
    }).flat();
    if (ends.length < 8) return undefined;
    const points = keep(cv.matFromArray(ends.length / 2, 1, cv.CV_32SC2, ends));
    return quadAround(points, hull, 0.06 * picture.width * picture.height);
  });
}
