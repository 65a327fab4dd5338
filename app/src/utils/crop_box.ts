/** Edges as shares of the photo, from 0 to 1. */
export interface CropBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Corner = readonly ['top' | 'bottom', 'left' | 'right'];

export const WHOLE_PHOTO: CropBox = { left: 0, top: 0, right: 1, bottom: 1 };
const SMALLEST = 0.1;

const within = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** Keeps the box inside the photo, and never lets it turn inside out. */
export function moveCorner(box: CropBox, [vertical, horizontal]: Corner, dx: number, dy: number): CropBox {
  const x = box[horizontal] + dx;
  const y = box[vertical] + dy;
  return {
    ...box,
    [horizontal]:
      horizontal === 'left' ? within(x, 0, box.right - SMALLEST) : within(x, box.left + SMALLEST, 1),
    [vertical]: vertical === 'top' ? within(y, 0, box.bottom - SMALLEST) : within(y, box.top + SMALLEST, 1),
  };
}

/** Rounds down, since a phone refuses a crop that passes the photo's edge by one pixel. */
export function pixelsOf(
  box: CropBox,
  size: { width: number; height: number },
): { originX: number; originY: number; width: number; height: number } {
  const originX = Math.floor(box.left * size.width);
  const originY = Math.floor(box.top * size.height);
  return {
    originX,
    originY,
    width: Math.max(1, Math.floor(box.right * size.width) - originX),
    height: Math.max(1, Math.floor(box.bottom * size.height) - originY),
  };
}
