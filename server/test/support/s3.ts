import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { freePort } from '#platform/startup/free_port.ts';
import { newDataDir } from './server.ts';

const [accessKey, secretKey] = ['test-key', 'test-secret'];
const LISTENERS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

/** SeaweedFS on loopback. `newBucket` resolves to a server's settings for an empty bucket. */
export async function startS3() {
  const folder = newDataDir();
  await mkdir(folder);
  const identities = [{ name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] }];
  await writeFile(`${folder}/s3.json`, JSON.stringify({ identities }));
  const free = new Set();
  while (free.size < LISTENERS.length) free.add(await freePort());
  const ports = Object.fromEntries([...free].map((port, index) => [LISTENERS[index], port]));
  const options = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'volume.minFreeSpace': 0,
    s3: true,
    's3.config': `${folder}/s3.json`,
    's3.port.iceberg': 0,
    's3.localSocket': `${folder}/s3.sock`,
    'filer.localSocket': `${folder}/filer.sock`,
  };
  const args = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn('weed', [`-logdir=${folder}`, 'server', ...args], { cwd: folder, stdio: 'ignore' });
  const exited = once(weed, 'exit');
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true, maxAttempts: 1 });

  async function newBucket(Bucket = randomUUID()) {
    await client.createBucket({ Bucket });
    return {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    };
  }

  // Its gateway answers before its volumes do, so it is ready only once it has stored something.
  const stores = async () => {
    await newBucket('ready').catch(() => undefined);
    return client.putObject({ Bucket: 'ready', Key: 'probe', Body: 'probe' }).catch(() => undefined);
  };
  while (!(await stores())) {
    if (weed.exitCode !== null) throw new Error('SeaweedFS did not start.');
    await sleep(100);
  }
  return {
    newBucket,
    async stop() {
      weed.kill('SIGKILL');
      await exited;
    },
  };
}
