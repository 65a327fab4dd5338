import type { Line } from '../lines.ts';
import { cardNumberIn, footerOf, setMarkIn } from './card_number.ts';
import { asTitle, bestFirst, isWordy, oneOf, withRowsJoined, yearIn, type Printed } from './words.ts';

const HEAD_TO = 0.23;

const GAMES = {
  'Magic: The Gathering':
    /w.?.?zards? .f the|^(Legendary )?(Creature|Instant|Sorcery|Enchantment|Artifact)\b/im,
  Pokémon: /pok[eé]m|nintendo|game ?freak|^weakness|^evolves from|^supporter$/im,
  'Yu-Gi-Oh!': /ATK ?\/|takahashi|konami|studio dice|\[(spell|trap) card/i,
  Lorcana: /lorcana|storyborn|dreamborn|floodborn/i,
};

const LANGUAGES: Record<string, string | undefined> = {
  DE: 'German',
  FR: 'French',
  IT: 'Italian',
  ES: 'Spanish',
  SP: 'Spanish',
  PT: 'Portuguese',
  JP: 'Japanese',
};

const badgeOf = oneOf(
  `Basic, Basic Pokémon, Stage, Stage 1, Stage 2, Trainer, Supporter, Item, Stadium, Pokémon Tool, Pokémon, Energy,
  Basic Energy, Special Energy, VMAX, VSTAR, Mega, Level-Up, Dynamax, Gigantamax, Tag Team, Single Strike,
  Rapid Strike, Fusion Strike, Tera, Ancient, Future`,
);
const EVOLUTION = /vo[l1i]ves? ?f|^put .* on the|^pokemon ?power/i;

function withoutTrimmings(text: string): string {
  return text
    .replace(/[^\p{Script=Latin}\d\p{P} ]+/gu, ' ')
    .replace(/^(BASIC|STAGE ?[12I]) ?/, '')
    .replace(/( ?HP ?| \S{0,2})\d{1,2}0\S?( ?HP)?\W*$/, '')
    .replace(/ (HP|[LlIw][Vv]?\.\d+)\W*$|( [\dX@]+)+\W*$/, '')
    .replace(/(?<=[a-z]{3})(V|VMAX|VMax|VSTAR|GX|EX|eX)$/, ' $1')
    .replace(/ eX$/, ' ex')
    .replace(/^\W+|[^\p{L}\d!?.)]+$/gu, '');
}

/** A card's name is the largest words at its head that are not a badge. */
export function namesAtHead(lines: readonly Line[], top = 0): string[] {
  const isBadge = ({ text, left }: Line): boolean =>
    Boolean(badgeOf(text)) && (left < 0.2 || !text.startsWith('V'));
  const head = lines.filter(
    (line) => line.y >= top && line.y < top + HEAD_TO && !isBadge(line) && !EVOLUTION.test(line.text),
  );
  const names = withRowsJoined(head)
    .map((line) => ({ ...line, text: withoutTrimmings(line.text) }))
    .filter((line) => isWordy(line) && line.left < 0.55);
  return bestFirst(names, ({ height, confidence, y }) => height * confidence ** 2 * (1 - 2 * (y - top))).map(
    ({ text }) => asTitle(text),
  );
}

export function gameIn(lines: readonly Line[]): string | undefined {
  const text = lines.map((line) => line.text).join('\n');
  return Object.entries(GAMES).find(([, mark]) => mark.test(text))?.[0];
}

export function isGameCard(lines: readonly Line[]): boolean {
  const isMark = ({ text, y, left }: Line): boolean =>
    y < HEAD_TO && (Boolean(badgeOf(text)) || (left > 0.55 && /HP ?\d+0|\d0 ?HP/.test(text)));
  const isRule = ({ text }: Line): boolean => (text.match(/\b[a-z]{2,}\b/g)?.length ?? 0) >= 5;
  return (
    Boolean(gameIn(lines) ?? cardNumberIn(lines)) || lines.some(isMark) || lines.filter(isRule).length >= 2
  );
}

export function readGameCard(lines: readonly Line[]): Printed {
  const game = gameIn(lines);
  return {
    category: 'trading_cards',
    names: namesAtHead(lines),
    details: { game, number: cardNumberIn(lines), language: LANGUAGES[setMarkIn(lines).language ?? ''] },
    // This game's notice gives the year of its story on every card.
    year: game === 'Yu-Gi-Oh!' ? undefined : yearIn(footerOf(lines)),
  };
}
