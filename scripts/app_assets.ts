import { glob, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import subsetFont from 'subset-font';

// Makes the app's fonts and pictures from their packages and the logo, so that no binary is kept in git.

const appDir = path.resolve(import.meta.dirname, '../app');
const outputDir = path.join(appDir, 'assets/generated');
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FACES = { regular: '400-normal', italic: '400-italic', semibold: '600-normal', bold: '700-normal' };
const PAPER = '#fefdf0';

const readPackaged = (file: string): Promise<Buffer> => readFile(fileURLToPath(import.meta.resolve(file)));
const save = (name: string, content: Buffer | string): Promise<void> =>
  writeFile(path.join(outputDir, name), content);

/** Phones need TrueType; browsers get the smaller WOFF2. */
async function saveFont(name: string, font: Buffer, characters: string): Promise<void> {
  await save(`${name}.ttf`, await subsetFont(font, characters, { targetFormat: 'truetype' }));
  await save(`${name}.woff2`, await subsetFont(font, characters, { targetFormat: 'woff2' }));
}

/** Keeps only the icons whose names stand as strings in the app's source. */
async function saveIcons(): Promise<void> {
  const all = JSON.parse(
    String(await readPackaged(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`)),
  ) as Record<string, number>;
  const quoted = new Set<string>();
  for await (const file of glob(['src/**/*.{ts,tsx}', '../domain/src/core/notification_kinds.ts'], {
    cwd: appDir,
  })) {
    const source = await readFile(path.join(appDir, file), 'utf8');
    for (const [name] of source.matchAll(/(?<=['"])[a-z0-9-]+(?=['"])/g)) quoted.add(name);
  }
  const used = Object.entries(all).filter(([name]) => quoted.has(name));
  await save('icons.json', JSON.stringify(Object.fromEntries(used)));
  await saveFont(
    'icons',
    await readPackaged(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`),
    String.fromCodePoint(...used.map(([, code]) => code)),
  );
}

async function saveLogo(name: string, edge: number, margin: number, background?: string): Promise<void> {
  const padding = Math.round(edge * margin);
  const logo = sharp(path.join(appDir, 'assets/logo.svg'), { density: 720 })
    .resize(edge - 2 * padding)
    .extend({
      top: padding,
      bottom: padding,
      left: padding,
      right: padding,
      background: background ?? '#0000',
    });
  await save(
    name,
    await (background ? logo.flatten({ background }) : logo).png({ palette: true }).toBuffer(),
  );
}

/** Android tints a themed icon and reads only its alpha, so the gem and the glint become holes. */
async function saveSilhouette(name: string, from: string): Promise<void> {
  const logo = sharp(path.join(outputDir, from));
  const { width, height } = await logo.metadata();
  const darkParts = await logo.flatten({ background: 'white' }).threshold(170).png().toBuffer();
  const alpha = await sharp(darkParts).negate().extractChannel(0).png().toBuffer();
  const black = sharp({ create: { width, height, channels: 3, background: 'black' } });
  await save(name, await black.joinChannel(alpha).png().toBuffer());
}

await mkdir(outputDir, { recursive: true });
const latin = String.fromCodePoint(...Array.from({ length: 0x2300 }, (_, code) => code));
for (const [name, face] of Object.entries(FACES)) {
  await saveFont(
    name,
    await readPackaged(`@fontsource/vend-sans/files/vend-sans-latin-${face}.woff2`),
    latin,
  );
}
await saveIcons();
await saveLogo('icon.png', 1024, 0.14, PAPER);
await saveLogo('adaptive_icon.png', 1024, 0.25);
await saveSilhouette('monochrome_icon.png', 'adaptive_icon.png');
// Android shows only a circle of the splash picture.
await saveLogo('splash.png', 1024, 0.17);
await saveLogo('logo.png', 384, 0);
await saveLogo('favicon.png', 64, 0);
