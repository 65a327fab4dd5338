import type { NewEntry } from '@vitrine/domain/checklists/checklists';
import type { Target } from '@vitrine/domain/collections/imports';
import type { Sheet } from '../files/sheet.ts';
import { unguardFormula } from '../own_format.ts';
import { plainIdentifier, readKind, readQuantity, readYear } from '../reading/cells.ts';
import { Interview } from '../reading/interview.ts';
import { evidentKind } from '../reading/kind.ts';
import { capitalised, setNameIn } from '../reading/list_name.ts';
import { fillNamedOnce } from '../reading/named_once.ts';
import { proposeTargets } from '../reading/proposal.ts';
import type { Row } from '../reading/row.ts';
import { isSpoiled } from '../reading/spoiled_cells.ts';
import { columnFor, itemRows, numberColumn, toTable, type Column, type Table } from '../reading/table.ts';
import { withGameApart } from '../vocabulary/games.ts';
import { SET_CODES } from '../vocabulary/headers.ts';
import { keyOf, keys } from '../vocabulary/words.ts';
import { invalid } from '#platform/http/errors.ts';
import { readBareList, type Listed } from './bare_lists.ts';
import type { FoundSets, SetHeading } from './found_sets.ts';

interface List {
  sheet: string;
  listed: (Listed & { facts?: Partial<SetHeading> })[];
  hasSetColumn: boolean;
}

const CODE_KEYS = keys(`${SET_CODES}, code, abbreviation`);
const TOTAL_KEYS = keys('printed total, set total, set size');
const BASE = /^base(?: set| cards?)?$/i;

/** The set that a sheet or a file is called after. */
export function headingFromName(sheetName: string, fileName: string): SetHeading {
  const { name, game = withGameApart(setNameIn('', fileName)).game } = withGameApart(
    setNameIn(sheetName, fileName),
  );
  const [, code, rest = name] = /^([A-Z]{2,4}\d+(?:\.\d)?) - (.+)/.exec(name) ?? [];
  return { category: 'trading_cards', game, name: capitalised(rest), aliases: code ? [code] : [] };
}

function readHeaded(table: Table, fileName: string): Omit<List, 'sheet'> {
  const kind = evidentKind(table, fileName) ?? 'trading_cards';
  proposeTargets(table, kind);
  fillNamedOnce({ ...table, name: '' }, new Interview({ namedOnce: 'below' }));
  const targeted = (...targets: Target[]): Column | undefined =>
    targets.map((target) => columnFor(table, target)).find((column) => column?.sample.length);
  const keyed = (wanted: string[]): Column | undefined =>
    table.columns.find(({ key }) => wanted.includes(key));
  const [set, number, code, total] = [
    targeted('set', 'series', 'line'),
    numberColumn(table),
    keyed(CODE_KEYS),
    keyed(TOTAL_KEYS),
  ];
  const name = targeted('title', 'player') ?? keyed(['name']);
  const [variant, language, year, game, category] = (
    ['variant', 'language', 'year', 'game', 'category'] as const
  ).map((target) => targeted(target) ?? keyed([target]));
  // A code that differs on every row is the card's own.
  const codesSets = code && new Set(code.sample.map(keyOf)).size <= new Set(set?.sample ?? ['']).size * 1.2;

  function listedOf(row: Row): List['listed'][number] {
    const cell = (column?: Column): string | undefined =>
      (column && unguardFormula(row.cells[column.index] ?? '')) || undefined;
    const entry: NewEntry = {
      number: cell(number ?? (codesSets ? undefined : code)),
      name: cell(name),
      variant: cell(variant),
      language: cell(language),
      year: readYear(cell(year) ?? ''),
    };
    if (entry.number && isSpoiled(entry.number))
      throw invalid(
        'spoiled_number',
        `A spreadsheet has turned the number in row ${row.number} into “${entry.number}”. Use the file as it was downloaded, or format that column as text.`,
      );
    return {
      entry: { ...entry, number: entry.number && plainIdentifier(entry.number) },
      section: cell(set),
      facts: {
        category: (category && readKind(cell(category) ?? '')) ?? kind,
        game: cell(game),
        code: codesSets ? cell(code) : undefined,
        printedTotal: total && readQuantity(cell(total) ?? ''),
      },
    };
  }
  const rows = itemRows(table).filter(
    ({ cells }) => !number || cells[number.index] || cells.filter(Boolean).length > 1,
  );
  return { listed: rows.map(listedOf), hasSetColumn: set !== undefined };
}

function readList(sheet: Sheet, fileName: string): List {
  const hasHeader = toTable({ ...sheet, lines: structuredClone(sheet.lines.slice(0, 50)) }).knownHeaders;
  const isWide = sheet.lines.some(({ cells }) => cells.length > 1);
  const isHeaded = isWide ? hasHeader >= 2 : hasHeader === 1;
  return {
    sheet: sheet.name,
    ...(isHeaded ? readHeaded(toTable(sheet), fileName) : readBareList(sheet.lines)),
  };
}

/** In a sheet by teams, the column before the numbers may be the team, and no set. */
function isByTeamAlone(list: List, lists: List[]): boolean {
  if (!/^teams?(?: sets?)?$/i.test(list.sheet) || lists.length === 1) return false;
  const elsewhere = new Set(
    lists.flatMap((other) => (other === list ? [] : other.listed.map(({ section }) => section))),
  );
  return !list.listed.some(({ section = '' }) => BASE.test(section) || elsewhere.has(section));
}

/** A workbook may list its cards by section, again by team, and once more in a master list, which is then enough. */
function withoutRepeats(lists: List[]): List[] {
  const jumps = ({ listed }: List): number =>
    listed.filter(({ section }, at) => section !== listed[at - 1]?.section).length;
  const [master] = lists
    .filter((list) => list.hasSetColumn)
    .toSorted((a, b) => b.listed.length - a.listed.length || jumps(a) - jumps(b));
  if (!master || lists.length === 1) return lists;
  const cardOf = ({ entry }: Listed): string => `${entry.number} ${entry.name?.slice(0, 4)}`;
  const known = new Set(master.listed.map(cardOf));
  return lists.filter(
    (list) =>
      list === master ||
      list.listed.filter((card) => known.has(cardOf(card))).length < list.listed.length * 0.7,
  );
}

/**
 * "Base" and the inserts beside it are parts of the product that the file is named after, which is what collectors
 * write as the set. A part that uses another's numbers again needs its own name too.
 */
function partsOfProduct(
  listed: Listed[],
  product: SetHeading,
  inWorkbook: boolean,
): Map<string, Partial<SetHeading>> {
  const sections = [...Map.groupBy(listed, ({ section }) => section ?? '')].filter(([section]) => section);
  const rank = ([section]: [string, Listed[]]): number =>
    BASE.test(section) ? 0 : /^base/i.test(section) ? 1 : 2;
  const year = readYear(product.name);
  if (!year || !(inWorkbook || sections.some(([section]) => BASE.test(section)))) return new Map();
  const taken = new Set<string | undefined>();
  return new Map(
    sections
      .sort((a, b) => rank(a) - rank(b))
      .map(([section, cards]) => {
        const fullName = `${product.name} ${section}`;
        const standsApart = cards.some(({ entry }) => taken.has(entry.number));
        for (const { entry } of cards) taken.add(entry.number);
        const names = standsApart
          ? [fullName]
          : [fullName, product.name, `${product.name} ${product.game ?? ''}`];
        const aliases = [...names, ...names.map((name) => name.replace(/\d{4}(?:[- ]\d\d)? /, ''))];
        return [section, { year, aliases, code: standsApart ? fullName : product.name }];
      }),
  );
}

export function readSheetSets(sheets: Sheet[], fileName: string, found: FoundSets): void {
  const all = sheets.map((sheet) => readList(sheet, fileName)).filter(({ listed }) => listed.length > 0);
  // Beside numbered lists, a sheet without numbers holds notes.
  const numbered = all.filter(
    ({ listed }) => listed.filter(({ entry }) => entry.number).length * 2 > listed.length,
  );
  const lists = withoutRepeats(
    numbered.length > 0 ? numbered.filter((list) => !isByTeamAlone(list, numbered)) : all,
  );
  const product = headingFromName('', fileName);
  const cards = lists.flatMap(({ sheet, listed }) => {
    const own = lists.length > 1 ? headingFromName(sheet, fileName) : product;
    return listed.map((card) => ({ ...card, own }));
  });
  const parts = partsOfProduct(cards, product, sheets.length > 1 || !lists[0]?.hasSetColumn);
  const isBase = ({ section = '' }: Listed): number => Number(parts.has(section) && BASE.test(section));
  for (const { own, section, entry, facts } of cards.sort((a, b) => isBase(b) - isBase(a))) {
    const named = section ? { name: section, aliases: [], ...parts.get(section) } : {};
    found.add({ ...own, ...facts, game: facts?.game ?? own.game, ...named }, entry);
  }
}
