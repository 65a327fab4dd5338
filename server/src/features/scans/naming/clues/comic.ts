import type { Line } from '../lines.ts';
import { asTitle, bestFirst, firstMatch, isWordy, oneOf, withRowsJoined, type Printed } from './words.ts';

const publisherOf = oneOf(
  `Marvel, Marvel Comics, Marvel Comics Group, DC, DC Comics, Image, Dark Horse, Dark Horse Comics, IDW, Vertigo,
  Valiant, Dynamite, Boom! Studios`,
  0.8,
);
const COVER_MARK =
  /\bcomics?\b|approved|\bissue\b|variant|rated t|direct (edition|sales)|\$\d\.\d\d|^\d\d[¢c]$|^(\d+ )?(jan|feb|mar|apr|may|june?|july?|aug|sept?|oct|nov|dec)\.?( \d+)?$/i;

const widthOf = ({ left, right }: Line): number => right - left;

export function isComic(lines: readonly Line[]): boolean {
  return lines.some(({ text }) => COVER_MARK.test(text) || publisherOf(text));
}

/** A title is often stacked: "The Amazing" over "Spider-Man". A slogan beside it is smaller, or longer. */
function isPartOf(title: Line, line: Line): boolean {
  const touches = Math.abs(line.y - title.y) < 0.7 * (line.height + title.height);
  const shared = Math.min(line.right, title.right) - Math.max(line.left, title.left);
  const leadsIn = line.y < title.y && /^the\b/i.test(line.text);
  const isLarge =
    line.height > 0.36 * title.height && widthOf(line) > (line.y < title.y ? 0.3 : 0.5) * widthOf(title);
  return touches && shared > 0.6 * widthOf(line) && line.text.split(' ').length <= 3 && (leadsIn || isLarge);
}

function issueIn(top: readonly Line[]): string | undefined {
  const marked = firstMatch(top, /(?:#|\bNo\.? ?|\bissue )(\d{1,4})\b/i);
  // In the corner box, the price comes before the issue. Prices were round.
  const corner = top.filter(
    ({ left, right, text }) => (right < 0.25 || left > 0.75) && !/^(10|12|[1-7][05])$/.test(text),
  );
  return (marked ?? firstMatch(corner, /^(?:\d\d[¢c]? )?(\d{1,3})(?: [A-Z]{3,4})?$/))?.[1];
}

/** A series' title is the largest lettering towards the top of the cover. */
export function readComic(lines: readonly Line[]): Printed {
  const words = withRowsJoined(lines).filter((line) => isWordy(line) && !publisherOf(line.text));
  const [title, ...others] = bestFirst(words, (line) => line.height * widthOf(line) * (1.1 - line.y) ** 2);
  const stacked = words.filter((line) => title && (line === title || isPartOf(title, line)));
  const names = [
    stacked.map(({ text }) => asTitle(text)).join(' '),
    ...[title, ...others].map((line) => asTitle(line?.text ?? '')),
  ];
  const publisher = lines.map(({ text }) => publisherOf(text)).find(Boolean);
  return {
    category: 'comics',
    names: names.filter(Boolean),
    details: {
      series: names[0],
      issue: issueIn(lines.filter(({ y }) => y < 0.75)),
      publisher: publisher?.replace(/ Comics.*/, ''),
    },
  };
}
