import { glob, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { WEB_APP_DIR } from '../server/src/platform/package_files.ts';

// Compressed once here, so that the server never does it per request.
for await (const file of glob(path.join('**', '*.{js,wasm}'), { cwd: WEB_APP_DIR })) {
  const source = path.join(WEB_APP_DIR, file);
  await writeFile(`${source}.gz`, gzipSync(await readFile(source), { level: 9 }));
}
