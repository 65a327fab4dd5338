import { isUtf8 } from 'node:buffer';
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { isKnownHeader } from '../reading/headers.ts';

/** What a collector can choose among, for a file that is not Unicode. */
const CODE_PAGES = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  shift_jis: 'Japanese',
  'windows-1251': 'Cyrillic',
  macintosh: 'Western European, Mac',
  'windows-1254': 'Turkish',
  'windows-1253': 'Greek',
  'windows-1257': 'Baltic',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
};

const SAMPLE = { cells: 20, bytes: 200 };
const AFFECTED_CELL = /(?<![^\r\n\t;,"])[^\r\n\t;,"\x80-\xff]*[\x80-\xff][^\r\n\t;,"]*/g;

export interface CodePage {
  id: string;
  name: string;
  /** The first cells that depend on the choice, as this one reads them. */
  cells: string[];
}

/** The readings to offer. One that spells a header of our vocabulary comes first. */
export function codePagesFor(bytes: Buffer): CodePage[] {
  if (getBOMEncoding(bytes) ?? isUtf8(bytes)) return [];
  const affected: Buffer[] = [];
  for (const [cell] of bytes.toString('latin1').matchAll(AFFECTED_CELL))
    if (affected.push(Buffer.from(cell.slice(0, SAMPLE.bytes), 'latin1')) === SAMPLE.cells) break;
  const headers = ({ cells }: CodePage): number => cells.filter(isKnownHeader).length;
  return Object.entries(CODE_PAGES)
    .map(([id, name]) => ({ id, name, cells: [...new Set(affected.map((cell) => decode(cell, id).trim()))] }))
    .toSorted((a, b) => headers(b) - headers(a));
}

export const decode: (bytes: Buffer, codePage?: string) => string = legacyHookDecode;
