import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FontWeight } from '@vitrine/domain/social/public_pages';
import { defineResource } from '#platform/resources.ts';

const ASCII = String.fromCodePoint(...Array.from({ length: 95 }, (_, index) => 32 + index));
/** Enough for most pages, at half the bytes of the Latin file. */
export const BASIC_CHARACTERS = `${ASCII}·×’“”…–€£é`;

export function readFontFile(weight: FontWeight, subset: 'latin' | 'latin-ext'): Promise<Buffer> {
  const file = `@fontsource/vend-sans/files/vend-sans-${subset}-${weight}-normal.woff2`;
  return readFile(createRequire(import.meta.url).resolve(file));
}

async function cutToBasic(weight: FontWeight): Promise<Buffer> {
  const { default: subsetFont } = await import('subset-font');
  const options = { targetFormat: 'woff2' as const, keepFeatures: ['kern'] };
  return subsetFont(await readFontFile(weight, 'latin'), BASIC_CHARACTERS, options);
}

export const basicFonts = defineResource(async () => ({
  400: await cutToBasic('400'),
  700: await cutToBasic('700'),
}));
