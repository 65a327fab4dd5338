import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { freePort } from '../server/src/platform/startup/free_port.ts';

const root = path.resolve(import.meta.dirname, '..');
const [lan, dev] = ['--lan', '--dev'].map((flag) => process.argv.includes(flag));

/** Runs until this process ends, and ends it in turn. */
function startBeside(args: string[], cwd: string): void {
  const child = spawn(process.execPath, args, { cwd, stdio: 'inherit' });
  process.on('exit', () => child.kill());
  child.on('exit', () => process.kill(process.pid, 'SIGTERM'));
}

if (lan) {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((found) => found?.family === 'IPv4' && !found.internal)?.address;
  if (!address) {
    console.error('This machine is on no network that a phone could reach.');
    process.exit(1);
  }
  process.env.VITRINE_LAN_ADDRESS = process.env.REACT_NATIVE_PACKAGER_HOSTNAME = address;
}

if (dev) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  startBeside(['--watch', path.join(root, 'server/src/main.ts')], process.cwd());
} else {
  await import('../server/src/main.ts');
}

if (lan || dev) {
  process.env.EXPO_PUBLIC_SERVER_PORT = process.env.PORT ?? '4600';
  startBeside(
    ['../node_modules/.bin/expo', 'start', '--go', '--port', String(await freePort())],
    path.join(root, 'app'),
  );
}
