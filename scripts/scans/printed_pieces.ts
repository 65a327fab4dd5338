import { seededRandom } from '../../server/src/local/artwork.ts';
import { lettering } from './lettering.ts';
import { painting, rect } from './pieces.ts';

// Each gives a drawing with legible print, for `drawPiece` or `drawPage`.

/** The first cards of an invented set of 102. */
export const TIDES =
  'Reef King,Dune Golem,Ash Warden,Night Drifter,Star Moth,Frost Wing,Ember Drake,Storm Hare,Moss Giant'
    .split(',')
    .map((name, at) => ({ name, number: String(at + 1) }));

export function printedCard({ name, number }: { name: string; number?: string }): string {
  return (
    rect([0, 0, 300, 420], '#e2c860', 12) +
    rect([12, 12, 276, 396], '#e9eee6', 6) +
    lettering(name, 24, 42, 22) +
    painting(
      seededRandom([...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0)),
      [22, 56, 256, 180],
      70,
    ) +
    lettering('When this comes into play, draw a card.', 24, 280, 12) +
    lettering(number ? `${number}/102` : '', 24, 398, 12)
  );
}

export function printedSlab(card: { name: string; number: string }, certificate: string): string {
  const label = [
    ['2021 TIDES', `#${card.number}`],
    [card.name.toUpperCase(), 'MINT'],
    ['', '9'],
    ['', certificate],
  ];
  return (
    rect([0, 0, 300, 420], '#b9bcc0') +
    rect([30, 8, 240, 84], '#fff') +
    label
      .map(
        ([left = '', right = ''], row) =>
          lettering(left, 36, 26 + 19 * row, 14) +
          lettering(right, 262 - 9 * right.length, 26 + 19 * row, 14),
      )
      .join('') +
    `<g transform="translate(42 108) scale(0.72)">${printedCard(card)}</g>`
  );
}

export function printedBox(name: string, number: string): string {
  return (
    rect([0, 0, 300, 410], '#ece8e0') +
    lettering(number, 230, 44, 28) +
    lettering('DEEP SEA', 20, 44, 28) +
    painting(seededRandom(1), [30, 70, 240, 260], 20) +
    lettering(name.toUpperCase(), 100, 368, 20) +
    lettering('VINYL FIGURE', 110, 390, 11)
  );
}

export function printedComic(series: string, issue: string): string {
  return (
    painting(seededRandom(2), [0, 0, 300, 462], 60) +
    rect([0, 0, 300, 100], '#f2d54a') +
    lettering(`No. ${issue}`, 8, 20, 13) +
    lettering('NOV', 260, 20, 13) +
    lettering(series.toUpperCase(), 14, 78, 42, '#a3201a')
  );
}
