import { isUtf8 } from 'node:buffer';
import { analyse } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalid, type ApiError } from '#platform/http/errors.ts';
import { isCountedList } from '../reading/counted_list.ts';
import { Grid, type Line } from './sheet.ts';

const ENCODINGS = /^(UTF-16|windows-125[12]|ISO-8859-1$|Shift_JIS)/;
const SEPARATORS = ['\t', ';', ',', '|', '*'];
/** A byte order mark and a `sep=` line, where there are any. */
const PREAMBLE = /^\ufeff?(?:"?sep=(.)"?[,;\t]*(?=[\r\n]))?/i;
const SAMPLE = { bytes: 256 * 1024, lines: 40 };

export function notASheet(): ApiError {
  return invalid(
    'not_a_sheet',
    'This is not a CSV, TSV or XLSX file, or a Vitrine archive. Save it as CSV or XLSX.',
  );
}

/** Stays in bytes, since each copy of a large file as text costs as much memory again. */
function toUtf8(bytes: Buffer): Buffer {
  if (isUtf8(bytes)) return bytes;
  const likeliest = analyse(bytes.subarray(0, SAMPLE.bytes)).find(({ name }) => ENCODINGS.test(name))?.name;
  // Spreadsheets mean Windows-1252 by Latin-1, and keep the euro sign there.
  return Buffer.from(
    iconv.decode(bytes, !likeliest || likeliest === 'ISO-8859-1' ? 'windows-1252' : likeliest),
  );
}

/** Papa Parse judges each line alone, so that a title or a ragged row cannot sway it. */
function separatorOf(text: string): string {
  const lines = text.trim().split(/[\r\n]+/, SAMPLE.lines);
  // "1 Jace, the Mind Sculptor"
  if (isCountedList(lines) && !lines.some((line) => /[;|]|,\S/.test(line))) return '\t';
  const guesses = lines.map((line) => Papa.parse<string[]>(line, { delimitersToGuess: SEPARATORS }));
  const split = guesses.filter(({ data }) => (data[0]?.length ?? 0) > 1);
  // In a plain list of names, a stray comma belongs to its name.
  if (split[0] !== guesses[0] && split.length * 3 < guesses.length) return '\t';
  const votes = new Map<string, number>();
  for (const { data, meta } of split)
    votes.set(meta.delimiter, (votes.get(meta.delimiter) ?? 0) + (data[0]?.length ?? 1) - 1);
  return [...votes].toSorted((a, b) => b[1] - a[1])[0]?.[0] ?? ',';
}

export function readDelimited(bytes: Buffer): Line[] {
  const utf8 = toUtf8(bytes);
  if (utf8.includes(0)) throw notASheet();
  const start = utf8.toString('utf8', 0, SAMPLE.bytes);
  const [preamble = '', separator] = PREAMBLE.exec(start) ?? [];
  const grid = new Grid();
  let records = 0;
  try {
    parse(utf8.subarray(Buffer.byteLength(preamble)), {
      delimiter: separator ?? separatorOf(start),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      on_record: (cells: string[], { empty_lines }) => void grid.add(++records + empty_lines, cells),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = (grid.lines.at(-1)?.number ?? 0) + 1;
    throw invalid(
      'damaged_sheet',
      `Row ${row} opens a quotation mark that is never closed. The file may be cut short.`,
    );
  }
  return grid.lines;
}
