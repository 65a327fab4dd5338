import { hash } from 'node:crypto';
import { copyFile, glob, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { WEB_APP_DIR } from '../server/src/platform/package_files.ts';

const appDir = path.resolve(import.meta.dirname, '../app');
const built = (pattern: string): Promise<string[]> => Array.fromAsync(glob(pattern, { cwd: WEB_APP_DIR }));

// The first bundle names each screen's shared chunks, a thousand times in all, and their long digests do not compress.
const shortened = (text: string): string =>
  text.replace(/__shared-[0-9a-f-]+\.js/g, (name) => `${hash('sha256', name).slice(0, 10)}.js`);
// V8 compiles a function in brackets while its file downloads. Otherwise it parses each module again to run it.
const MODULE = /^__d\((function.*\})(,\d+,(?:\[[\d,nul]*\]|\{"[\w"/:,.[\]{}-]*\})\);)$/gm;
const bracketed = (text: string): string => text.replace(MODULE, '__d(($1)$2');
for (const file of await built('**/*.{html,js}')) {
  const source = path.join(WEB_APP_DIR, file);
  await writeFile(source, bracketed(shortened(await readFile(source, 'utf8'))));
  await rename(source, shortened(source));
}

// Compressed once here, so that the server never does it per request.
async function compress(file: string): Promise<void> {
  const source = path.join(WEB_APP_DIR, file);
  const content = await readFile(source);
  await writeFile(`${source}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${source}.br`, await promisify(brotliCompress)(content));
}
await Promise.all((await built('**/*.{js,wasm}')).map(compress));

// The first screen waits for its fonts, which would otherwise be asked for only once the script has run.
const page = path.join(WEB_APP_DIR, 'index.html');
const fontLinks = (await built('**/*.woff2')).map(
  (font) => `<link rel="preload" as="font" href="/app/${font}" crossorigin>`,
);
// Its scripts go before them. Left alone, a browser asks for a deferred script only after the rest of the head.
const BUNDLE = /<script src="\/app\/_expo\/.*?<\/script>/g;
const html = await readFile(page, 'utf8');
const scripts = (html.match(BUNDLE) ?? []).map((tag) => tag.replace(' defer', ' defer fetchpriority="high"'));
const inHead = [...scripts, ...fontLinks].join('');
await writeFile(page, html.replace(BUNDLE, '').replace('</head>', `${inHead}</head>`));
await copyFile(path.join(appDir, 'assets/logo.svg'), path.join(WEB_APP_DIR, 'logo.svg'));

const shell = await built('**/*.{html,js,woff2,png,svg}');
await build({
  entryPoints: [path.join(appDir, 'service_worker/index.ts')],
  outfile: path.join(WEB_APP_DIR, 'service_worker.js'),
  bundle: true,
  define: { SHELL_FILES: JSON.stringify(shell.map((file) => `/app/${file}`)) },
});
