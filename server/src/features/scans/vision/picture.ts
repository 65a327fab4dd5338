import { boxQuad, sizeOf, type Quad } from '@vitrine/domain/collections/quads';
import { cv, withMemory, type Keep, type Mat } from './opencv.ts';
import type { Picture } from './pixels.ts';

export function matOf({ data, width, height }: Picture, keep: Keep): Mat {
  const mat = keep(new cv.Mat(height, width, cv.CV_8UC3));
  mat.data.set(data);
  return mat;
}

export function pictureOf(mat: Mat): Picture {
  return { data: mat.data.slice(), width: mat.cols, height: mat.rows };
}

/** Copies only the pixels around a quad, so that a large page never enters WebAssembly's memory whole. */
function surroundings(picture: Picture, quad: Quad, keep: Keep): { mat: Mat; left: number; top: number } {
  const span = (axis: 0 | 1, limit: number): [number, number] => {
    const values = quad.map((corner) => corner[axis]);
    const from = Math.min(limit - 1, Math.max(0, Math.floor(Math.min(...values))));
    return [from, Math.max(from + 1, Math.min(limit, Math.ceil(Math.max(...values))))];
  };
  const [[left, right], [top, bottom]] = [span(0, picture.width), span(1, picture.height)];
  const mat = keep(new cv.Mat(bottom - top, right - left, cv.CV_8UC3));
  const target = mat.data;
  for (let y = top; y < bottom; y++) {
    const row = y * picture.width;
    target.set(picture.data.subarray((row + left) * 3, (row + right) * 3), (y - top) * (right - left) * 3);
  }
  return { mat, left, top };
}

/** What lies inside a quad, seen from straight above. */
export function straighten(picture: Picture, quad: Quad, width: number, height: number): Picture {
  return withMemory((keep) => {
    const { mat, left, top } = surroundings(picture, quad, keep);
    // A warp only samples, so a shrinking one is made large and then averaged down.
    const source = sizeOf(quad);
    const over = Math.max(1, Math.round(Math.sqrt((source.width * source.height) / (width * height))));
    const points = (corners: Quad, x: number, y: number): Mat =>
      keep(
        cv.matFromArray(
          4,
          1,
          cv.CV_32FC2,
          corners.flatMap((corner) => [corner[0] - x - 0.5, corner[1] - y - 0.5]),
        ),
      );
    const warp = keep(
      cv.getPerspectiveTransform(
        points(quad, left, top),
        points(boxQuad(0, 0, width * over, height * over), 0, 0),
      ),
    );
    const flat = keep(new cv.Mat());
    cv.warpPerspective(
      mat,
      flat,
      warp,
      new cv.Size(width * over, height * over),
      cv.INTER_LINEAR,
      cv.BORDER_REPLICATE,
    );
    if (over > 1) cv.resize(flat, flat, new cv.Size(width, height), 0, 0, cv.INTER_AREA);
    return pictureOf(flat);
  });
}
