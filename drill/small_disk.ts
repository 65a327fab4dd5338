import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SIZE_BYTES = 256 * 1024 * 1024;

export interface SmallDisk extends AsyncDisposable {
  path: string;
  /** Uses up all but `spareBytes`, until the returned function is called. */
  fill(spareBytes: number): Promise<() => Promise<void>>;
}

/** A tmpfs in a mount namespace of its own, so that it needs no privileges and goes when the drill does. */
export async function mountSmallDisk(mountPoint: string): Promise<SmallDisk> {
  await mkdir(mountPoint);
  const script = `mount -t tmpfs -o size=${SIZE_BYTES} drill "$0" && echo mounted && exec cat`;
  const holder = spawn('unshare', ['--map-root-user', '--mount', 'sh', '-c', script, mountPoint], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(holder, 'exit').catch(() => null);
  if (!(await Promise.race([once(holder.stdout, 'data'), exited.then(() => null)])))
    throw new Error('The drill needs Linux, with unshare and user namespaces, for a small disk of its own.');
  const root = `/proc/${holder.pid}/root${mountPoint}`;
  return {
    path: root,
    async fill(spareBytes) {
      const { blocks, bavail, bsize } = await statfs(root);
      if (blocks * bsize !== SIZE_BYTES) throw new Error(`${root} is not the drill's own disk.`);
      const ballast = path.join(root, 'ballast');
      // The server may take the last bytes first, which fills it as well.
      await writeFile(ballast, Buffer.alloc(Math.max(0, bavail * bsize - spareBytes))).catch(() => null);
      return () => rm(ballast);
    },
    async [Symbol.asyncDispose]() {
      holder.stdin.end();
      await exited;
    },
  };
}
