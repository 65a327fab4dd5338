import { readYear } from '../reading/cells.ts';
import { GAMES } from '../vocabulary/games.ts';
import type { FoundSets, SetHeading } from './found_sets.ts';

type Json = Record<string, unknown>;

/** What the card databases call each fact: pokemon-tcg-data, Scryfall, MTGJSON, TCGdex. */
const FIELDS = {
  number: ['collector_number', 'number', 'localId', 'collectorNumber', 'cardNumber', 'card_number'],
  setName: ['set_name', 'setName'],
  code: ['ptcgoCode', 'code'],
  released: ['releaseDate', 'released_at', 'year'],
  total: ['printedTotal', 'baseSetSize', 'printed_size'],
  size: ['total', 'totalSetSize', 'card_count'],
};
const MARKS = {
  [GAMES.magic]: ['oracle_id', 'scryfall_uri', 'keyruneCode', 'baseSetSize'],
  [GAMES.pokemon]: ['supertype', 'printedTotal', 'ptcgoCode', 'cardCount'],
};
const DEEPEST = 5;
const LARGEST_SET = 100_000;

const isObject = (value: unknown): value is Json => typeof value === 'object' && value !== null;

function textOf(record: Json, names: string[]): string | undefined {
  const value = names
    .map((name) => record[name])
    .find((one) => typeof one === 'string' || typeof one === 'number');
  return value === undefined ? undefined : String(value);
}

const gameOf = (record: Json): string | undefined =>
  Object.entries(MARKS).find(([, marks]) => marks.some((mark) => mark in record))?.[0];

function headingOfSet(set: Json, name: string): SetHeading {
  const game = gameOf(set);
  const total = Number(textOf(set, FIELDS.total));
  const id = game === GAMES.pokemon ? textOf(set, ['id']) : undefined;
  return {
    name,
    game,
    category: 'trading_cards',
    code: textOf(set, FIELDS.code)?.toUpperCase(),
    year: readYear(textOf(set, FIELDS.released) ?? ''),
    printedTotal: Number.isInteger(total) && total > 0 && total < LARGEST_SET ? total : undefined,
    aliases: id ? [id] : [],
  };
}

/** A card that is not inside its set holds it, names it, or has its id in front of its own. */
function headingOfCard(card: Json): SetHeading | undefined {
  const nested = isObject(card.set) && textOf(card.set, ['name']);
  if (nested) return headingOfSet(card.set as Json, nested);
  const [name, short, game] = [textOf(card, FIELDS.setName), textOf(card, ['set', 'setCode']), gameOf(card)];
  const heading = { category: 'trading_cards', game } as const;
  if (name) return { ...heading, name, code: short?.toUpperCase() };
  if (short) return { ...heading, name: short };
  const id = game === GAMES.pokemon && /^(\w+)-/.exec(textOf(card, ['id']) ?? '')?.[1];
  return id ? { ...heading, name: id, aliases: [id] } : undefined;
}

/** Finds cards and sets by their fields, however they are wrapped. `unnamed` is the set of cards that name none. */
export function readJsonSets(json: unknown, unnamed: SetHeading, found: FoundSets): void {
  function addCard(card: Json, heading: SetHeading): void {
    const [number, name] = [textOf(card, FIELDS.number), textOf(card, ['name'])];
    found.add(heading, { number, name, year: readYear(textOf(card, FIELDS.released) ?? '') });
  }

  function visit(node: unknown, depth: number): void {
    if (!isObject(node) || depth > DEEPEST) return;
    const name = textOf(node, ['name']);
    const cards = Array.isArray(node.cards) ? node.cards.filter(isObject) : undefined;
    if (name && (cards ?? textOf(node, [...FIELDS.total, ...FIELDS.size]))) {
      const heading = headingOfSet(node, name);
      found.add(heading);
      for (const card of cards ?? []) addCard(card, heading);
    } else if (name && textOf(node, FIELDS.number)) addCard(node, headingOfCard(node) ?? unnamed);
    else for (const child of Object.values(node)) visit(child, depth + 1);
  }
  visit(json, 0);
}
