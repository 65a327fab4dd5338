import type { Line } from '../lines.ts';
import { asTitle, bestFirst, firstMatch, isWordy, oneOf, withRowsJoined, type Printed } from './words.ts';

const CONTENTS = /vinyl ?fig|figurine|figura ?de|bobble-?.?head|en vinyle/i;
const BRAND = /^(pop!|funko)$/i;
const SMALL_PRINT =
  /warning|choking|attent|danger|advert|peligro|exclusive|edition|convention|limited|^[gc]lows?\b|^in the$|^dark$|^chase$|^flocked$|^ages?\b/i;

const seriesOf = oneOf(
  'Animation, Movies, Television, Games, Rocks, Heroes, Icons, Ad Icons, Sports, Basketball, Football, Retro Toys, Rides',
);

export function isBoxedFigure(lines: readonly Line[]): boolean {
  return lines.some(({ text }) => CONTENTS.test(text) || BRAND.test(text));
}

/** A window box has its number in the top right corner, and its name on a plate above the words for what it holds. */
export function readBoxedFigure(lines: readonly Line[]): Printed {
  const contents = lines.find(({ text }) => CONTENTS.test(text));
  const plate = contents?.y ?? 0.95;
  const top = lines.filter(({ y }) => y < plate - 0.45);
  const words = withRowsJoined(
    lines.filter(({ text }) => ![CONTENTS, SMALL_PRINT, BRAND].some((mark) => mark.test(text))),
  ).filter((line) => isWordy(line) && line.y < (contents?.y ?? 1));
  const [name, ...others] = bestFirst(
    words,
    ({ height, y }) => Math.min(height, 0.06) / (0.08 + Math.abs(plate - y)),
  );
  const onPlate = words.filter(
    (line) =>
      name &&
      Math.abs(line.y - name.y) < 1.1 * name.height &&
      line.left < name.right &&
      line.right > name.left,
  );
  const series = top.map(({ text }) => seriesOf(text)).find(Boolean);
  const numbers = bestFirst(
    top.filter(({ right }) => right > 0.6),
    ({ height }) => height,
  );
  return {
    category: 'vinyl_figures',
    names: [onPlate.map(({ text }) => text).join(' '), ...[name, ...others].map((line) => line?.text ?? '')]
      .filter(Boolean)
      .map(asTitle),
    details: {
      line: series && `Pop! ${series}`,
      boxNumber: firstMatch(numbers, /(?<![\d.])(\d{2,4})$/)?.[1],
    },
  };
}
