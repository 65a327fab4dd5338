import { glob, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { WEB_APP_DIR } from '../server/src/platform/package_files.ts';

// Compressed once here, so that the server never does it per request.
for await (const file of glob(path.join('**', '*.{js,wasm}'), { cwd: WEB_APP_DIR })) {
  const source = path.join(WEB_APP_DIR, file);
  await writeFile(`${source}.gz`, gzipSync(await readFile(source), { level: 9 }));
}

const shell = await Array.fromAsync(glob('**/*.{html,js,woff2,png}', { cwd: WEB_APP_DIR }));
await build({
  entryPoints: [path.join(import.meta.dirname, '../app/service_worker/index.ts')],
  outfile: path.join(WEB_APP_DIR, 'service_worker.js'),
  bundle: true,
  define: { SHELL_FILES: JSON.stringify(shell.map((file) => `/app/${file}`)) },
});
