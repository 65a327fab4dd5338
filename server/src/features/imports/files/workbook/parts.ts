import { posix } from 'node:path';
import type { Zip } from '../zip.ts';
import { builtInFormat, spellingOf, type Spelling } from './numbers.ts';
import { Runs, storedText, visitXml } from './xml.ts';

/** What a workbook keeps apart from its cells. */
export interface Parts {
  /** By the path of their XML, in the order of the tabs. */
  sheetNames: Map<string, string>;
  strings: string[];
  /** By a cell's style number. */
  spellings: Spelling[];
}

interface Link {
  id?: string;
  kind: string;
  path: string;
}

async function readLinks(zip: Zip): Promise<Link[]> {
  const links: Link[] = [];
  await visitXml(zip, 'xl/_rels/workbook.xml.rels', {
    open(_, { Id, Type = '', Target }) {
      if (Target)
        links.push({ id: Id, kind: posix.basename(Type), path: posix.resolve('/xl', Target).slice(1) });
    },
  });
  return links;
}

async function readStrings(zip: Zip, path: string): Promise<string[]> {
  const strings: string[] = [];
  const runs = new Runs();
  await visitXml(zip, path, {
    close: (tag, text) => (tag === 'si' ? strings.push(runs.take()) : runs.close(tag, text)),
  });
  return strings;
}

async function readFormats(zip: Zip, path: string): Promise<string[]> {
  const custom = new Map<string, string | undefined>();
  const formats: string[] = [];
  let list = '';
  await visitXml(zip, path, {
    open(tag, { numFmtId = '0', formatCode }) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(tag)) list = tag;
      if (tag === 'numFmt' && list === 'numFmts') custom.set(numFmtId, formatCode);
      if (tag === 'xf' && list === 'cellXfs')
        formats.push(custom.get(numFmtId) ?? builtInFormat(Number(numFmtId)));
    },
  });
  return formats;
}

export async function readParts(zip: Zip): Promise<Parts> {
  const links = await readLinks(zip);
  const linksById = new Map(links.map((link) => [link.id, link]));
  const sheetNames = new Map<string, string>();
  let countsFrom1904 = false;
  await visitXml(zip, 'xl/workbook.xml', {
    open(tag, attributes) {
      if (tag === 'workbookPr') countsFrom1904 ||= ['1', 'true'].includes(attributes.date1904 ?? '');
      if (tag !== 'sheet') return;
      const link = linksById.get(Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1]);
      if (link?.kind === 'worksheet') sheetNames.set(link.path, storedText(attributes.name ?? ''));
    },
  });
  const [strings, styles] = ['sharedStrings', 'styles'].map(
    (wanted) => links.find(({ kind, path }) => kind === wanted && zip.has(path))?.path,
  );
  const formats = styles ? await readFormats(zip, styles) : [];
  return {
    sheetNames,
    strings: strings ? await readStrings(zip, strings) : [],
    spellings: formats.map((code) => spellingOf(code, countsFrom1904)),
  };
}
