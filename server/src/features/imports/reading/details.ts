import { DETAIL_KEYS, type Details } from '@vitrine/domain/collections/item_fields';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { readFlag, shorten } from './cells.ts';
import type { RowCells } from './row_cells.ts';
import type { Column } from './table.ts';

const LONGEST_TICK = 40;

/** A tick under "Foil" means Foil, and a cross there means nothing. */
function wordingOf(cell: string, { key, header }: Column): string | undefined {
  const tick = (key === 'variant' ? /\d/ : /^\d\d|^[2-9]/).test(cell) ? undefined : readFlag(cell);
  if (tick === undefined) return cell;
  return tick ? shorten(header.replace(/^is[ _]?|\?$/gi, ''), LONGEST_TICK) || cell : undefined;
}

/** "Foil, Showcase", from as many columns as say something. What does not fit is left over. */
function joined(cells: RowCells, key: 'variant' | 'exclusive'): string | undefined {
  let text = '';
  cells.takeEach(key, (cell, column) => {
    const wording = wordingOf(cell, column);
    if (!wording) return undefined;
    const longer = text ? `${text}, ${wording}` : wording;
    text = shorten(longer, ITEM_LIMITS.detail);
    return text === longer || undefined;
  });
  return text || undefined;
}

export function readDetails(cells: RowCells, own: boolean): Details {
  const details: Details = {};
  for (const key of DETAIL_KEYS) {
    const mayBeTicked = !own && (key === 'variant' || key === 'exclusive');
    const text = mayBeTicked ? joined(cells, key) : cells.text(key, ITEM_LIMITS.detail);
    if (text !== undefined) details[key] = text;
  }
  return details;
}
