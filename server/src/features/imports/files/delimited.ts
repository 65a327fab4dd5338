import { CsvError, parse } from 'csv-parse/sync';
import Papa from 'papaparse';
import { invalid, type ApiError } from '#platform/http/errors.ts';
import { isTypedList } from '../reading/typed_list.ts';
import { codePagesFor, decode } from './encodings.ts';
import { Grid, type ReadOptions, type Sheet } from './sheet.ts';

const SEPARATORS = ['\t', ';', ',', '|', '*'];
/** A `sep=` line, where there is one. */
const PREAMBLE = /^(?:"?sep=(.)"?[,;\t]*(?=[\r\n]))?/i;
const SAMPLE = { characters: 256 * 1024, lines: 40 };

export function notASheet(): ApiError {
  return invalid(
    'not_a_sheet',
    'This is not a CSV, TSV, XLSX or ODS file, or a Vitrine archive. Save it as CSV or XLSX.',
  );
}

/** Papa Parse judges each line alone, so that a title or a ragged row cannot sway it. */
function separatorOf(text: string): string {
  const lines = text.trim().split(/[\r\n]+/, SAMPLE.lines);
  if (isTypedList(lines)) return '\t';
  const guesses = lines.map((line) =>
    Papa.parse<string[]>(line.replaceAll('**', ''), { delimitersToGuess: SEPARATORS }),
  );
  const split = guesses.filter(({ data }) => (data[0]?.length ?? 0) > 1);
  // In a plain list of names, a stray comma belongs to its name.
  if (split[0] !== guesses[0] && split.length * 3 < guesses.length) return '\t';
  const votes = new Map<string, number>();
  for (const { data, meta } of split)
    votes.set(meta.delimiter, (votes.get(meta.delimiter) ?? 0) + (data[0]?.length ?? 1) - 1);
  return [...votes].toSorted((a, b) => b[1] - a[1])[0]?.[0] ?? ',';
}

export function readDelimited(bytes: Buffer, { encoding, maxRows }: ReadOptions = {}): Sheet {
  const codePages = codePagesFor(bytes);
  const text = decode(bytes, (codePages.find(({ id }) => id === encoding) ?? codePages[0])?.id);
  if (text.includes('\0')) throw notASheet();
  const start = text.slice(0, SAMPLE.characters);
  const [preamble = '', separator] = PREAMBLE.exec(start) ?? [];
  const grid = new Grid(maxRows);
  let records = 0;
  try {
    parse(text.slice(preamble.length), {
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
  return { name: '', lines: grid.lines, codePages };
}
