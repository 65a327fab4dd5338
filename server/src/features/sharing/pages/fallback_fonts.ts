import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FontWeight } from '@vitrine/domain/social/public_pages';
import type { Font } from 'fontkit';
import { LRUCache } from 'lru-cache';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import { hasCharacter } from './characters.ts';

/** In order of preference. Each comes in slices of some 50 kB, so a name reads only the few that it needs. */
const FAMILIES = [
  'noto-sans',
  'noto-emoji',
  'noto-sans-jp',
  'noto-sans-kr',
  'noto-sans-sc',
  'noto-sans-thai',
  'noto-sans-arabic',
  'noto-sans-hebrew',
];
const CACHED_SLICES = 128;

interface Slice {
  file: string;
  /** Matches the characters that it may have. */
  range: RegExp;
}

const readPackageFile = (file: string): Promise<Buffer> =>
  readFile(createRequire(import.meta.url).resolve(`@fontsource-variable/${file}`));

async function slicesOf(family: string): Promise<Slice[]> {
  const ranges = JSON.parse(String(await readPackageFile(`${family}/unicode.json`))) as Record<
    string,
    string
  >;
  return Object.entries(ranges).map(([name, range]) => ({
    file: `${family}/files/${family}-${name.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    range: new RegExp(`[${range.replace(/(?:U\+)?([\da-f]+),?/gi, '\\u{$1}')}]`, 'u'),
  }));
}

const allSlices = defineResource(async () => (await Promise.all(FAMILIES.map(slicesOf))).flat());

/** fontkit cannot set the weight of a compressed font, so HarfBuzz does. */
async function atWeight(file: string, weight: FontWeight): Promise<Font> {
  const [{ create }, { default: subsetFont }] = await Promise.all([import('fontkit'), import('subset-font')]);
  const variable = await readPackageFile(file);
  const everything = String.fromCodePoint(...(create(variable) as Font).characterSet);
  const options = { targetFormat: 'truetype' as const, variationAxes: { wght: Number(weight) } };
  return create(await subsetFont(variable, everything, options)) as Font;
}

const loaded = defineResource(
  () =>
    new LRUCache<string, Font, { file: string; weight: FontWeight }>({
      max: CACHED_SLICES,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => atWeight(context.file, context.weight),
    }),
);

/** Fonts for as many of these characters as have one. */
export async function fallbackFonts(ctx: Context, weight: FontWeight, characters: string[]): Promise<Font[]> {
  const fonts: Font[] = [];
  let missing = characters;
  for (const { file, range } of missing.length > 0 ? await allSlices(ctx) : []) {
    if (!missing.some((character) => range.test(character))) continue;
    const font = await loaded(ctx).forceFetch(`${weight} ${file}`, { context: { file, weight } });
    missing = missing.filter((character) => !hasCharacter(font, character));
    fonts.push(font);
  }
  return fonts;
}
