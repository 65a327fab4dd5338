import { existsSync, globSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { reportCutting } from './scans/cutting_report.ts';
import { findLabels, LabelledPhoto, NamedPhoto } from './scans/labels.ts';
import { reportMatching } from './scans/matching_report.ts';
import { reportNaming } from './scans/naming_report.ts';

const USAGE = `Usage: npm run scan-report -- <folder> [options]

<folder> holds naming/ or photos/, each with its expected.json, or is one of them. checklists/ and cards/ may lie beside them.

  --only <part>            Run naming, cutting, supplied (matching the folder's pictures) or generated
  --draw <folder>          Save each photo with its labels in red and its cuts in green
  --same a.jpg,b.jpg       Photos that show the same pieces in the same order; may be repeated
  --owned <n>              How many photos the collector owns (10000)
  --asks <n>               The most questions of each kind (150)
  --cache <file>           Keep the generated cards' layouts between runs`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string' },
    draw: { type: 'string' },
    same: { type: 'string', multiple: true, default: [] },
    owned: { type: 'string', default: '10000' },
    asks: { type: 'string', default: '150' },
    cache: { type: 'string' },
  },
});

const [folder = ''] = positionals;
const toCut = findLabels([path.join(folder, 'photos'), folder], LabelledPhoto);
const toName = findLabels([path.join(folder, 'naming'), folder], NamedPhoto);
if (!folder || !(toCut ?? toName)) {
  console.error(USAGE);
  process.exit(1);
}

const wants = (part: string): boolean => (values.only ?? part) === part;

if (toName && wants('naming')) {
  await reportNaming(toName.folder, toName.photos, globSync(path.join(toName.folder, '../checklists/*.csv')));
}
if (toCut && wants('cutting')) {
  if (values.draw) await mkdir(values.draw, { recursive: true });
  await reportCutting(toCut.folder, toCut.photos, values.draw);
}
if (toCut && (wants('supplied') || wants('generated'))) {
  const cards = path.join(toCut.folder, '..', 'cards');
  const repeats = values.same.map((group) => group.split(',').map((file) => path.join(toCut.folder, file)));
  await reportMatching({
    cardsFolder: wants('supplied') && existsSync(cards) ? cards : undefined,
    repeats: wants('supplied') ? repeats : [],
    generated: wants('generated'),
    owned: Number(values.owned),
    asks: Number(values.asks),
    cache: values.cache,
  });
}
