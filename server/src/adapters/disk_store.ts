import { existsSync } from 'node:fs';
import { mkdir, open, opendir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { scratchDir } from '#platform/startup/data_dir.ts';
import { newId } from '#platform/ids.ts';
import type { FileStore } from './store_contract.ts';

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

export function diskStore(dataDir: string): FileStore {
  const root = path.join(dataDir, 'files');
  const pathOf = (key: string): string => path.join(root, key);
  return {
    async put(key, content) {
      const unfinished = path.join(scratchDir(dataDir), newId());
      const folder = path.dirname(pathOf(key));
      try {
        await Promise.all([
          writeFile(unfinished, content, { flush: true }),
          mkdir(folder, { recursive: true, mode: 0o700 }),
        ]);
        await rename(unfinished, pathOf(key));
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await using entry = await open(folder);
      await entry.sync();
    },
    read: (key) => readFile(pathOf(key)).catch(unlessMissing),
    size: (key) => stat(pathOf(key)).then((file) => file.size, unlessMissing),
    // Opened first, so that a missing file rejects. As an error event that nobody hears yet, it would end the process.
    stream: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    remove: (key) => rm(pathOf(key), { force: true }),
    removeFolder: (folder) => rm(pathOf(folder), { recursive: true, force: true }),
    async *keys(folder = '') {
      if (!existsSync(pathOf(folder))) return;
      for await (const entry of await opendir(pathOf(folder), { recursive: true })) {
        if (entry.isFile()) yield path.relative(root, path.join(entry.parentPath, entry.name));
      }
    },
  };
}
