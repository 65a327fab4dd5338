import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { ImportPreview } from '@vitrine/domain/collections/imports';
import type { NewFacts } from '@vitrine/domain/collections/item_facts';
import { readSource } from '../server/src/features/imports/files/source.ts';
import { planImport } from '../server/src/features/imports/planning/plan.ts';
import { ApiError } from '../server/src/platform/http/errors.ts';

const USAGE = `Usage: npm run import-report -- <folder or file> [--items]

Prints what importing each CSV, TSV, XLSX, ODS or ZIP file would do, with no question answered. It stores nothing.
  --items  print the items instead, as one JSON object a line`;

function tally(words: string[]): string {
  return [...Map.groupBy(words, String)].map(([word, all]) => `${word} ${all.length}`).join(', ');
}

function summary(preview: ImportPreview, items: NewFacts[]): string[] {
  const mapped = preview.columns.filter(({ target }) => target !== 'field');
  return [
    `${preview.rows} rows: ${preview.added} items, ${preview.filePieces} pieces, ${preview.skipped.length} skipped`,
    `kinds: ${tally(items.map(({ category }) => category))}`,
    `conditions: ${tally(items.map(({ condition }) => condition ?? 'none'))}`,
    `columns: ${mapped.map(({ id, target }) => `${id} → ${target}`).join(', ')}; ${preview.columns.length - mapped.length} kept as own fields`,
    `collections: ${preview.destinations.map(({ name }) => name).join(', ')}`,
    `first item: ${items[0]?.title ?? 'none'}`,
    ...[...Map.groupBy(preview.skipped, ({ reason }) => reason)].map(
      ([reason, rows]) => `skipped, ${reason}: row ${rows.map(({ row }) => row).join(', ')}`,
    ),
    ...preview.remarks,
    ...preview.questions.map(({ text }) => `question: ${text}`),
  ];
}

async function report(file: string, asItems: boolean): Promise<string[]> {
  const items: NewFacts[] = [];
  const request = {
    fileName: path.basename(file),
    marketCurrency: process.env.CURRENCY ?? 'USD',
    choices: {},
    collections: [],
  };
  try {
    const { preview } = planImport(await readSource(file), request, [], {
      add: (item) => items.push(item),
      change: () => undefined,
      remember: () => undefined,
    });
    return asItems
      ? items.map(({ id, collectionId, ...facts }) => JSON.stringify(facts))
      : summary(preview, items);
  } catch (error) {
    if (error instanceof ApiError) return [`refused: ${error.message}`];
    throw error;
  }
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  strict: false,
  options: { items: { type: 'boolean' } },
});
const target = positionals[0] && path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
const found = target && (await stat(target).catch(() => undefined));
if (!found) {
  console.error(target ? `There is no ${target}.` : USAGE);
  process.exit(1);
}
if (found.isDirectory()) {
  for (const name of (await readdir(target))
    .filter((name) => /\.(csv|tsv|txt|xlsx|ods|zip)$/i.test(name))
    .sort())
    console.log([name, ...(await report(path.join(target, name), values.items === true))].join('\n  '));
} else {
  console.log((await report(target, values.items === true)).join('\n'));
}
