import { availableParallelism } from 'node:os';
import path from 'node:path';
import concurrently from 'concurrently';
import { ROOT } from './launcher/steps.mjs';

const PROJECTS = ['domain', 'server', 'app', 'app/service_worker', '.'];

/** Longest first, so that the short ones fill in beside it. */
const PARTS = {
  browser: 'playwright test',
  server: 'vitest run',
  app: 'cd app && jest',
  phones: `cd app && expo export --platform ios --platform android --no-bytecode --output-dir dist/native && node ../scripts/native_projects.ts`,
  lint: 'eslint . && prettier --check .',
  types: PROJECTS.map((project) => `tsc -p ${project}`).join(' && '),
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(PARTS, name));
if (unknown) {
  console.error(`There is no part "${unknown}". Use any of: ${Object.keys(PARTS).join(', ')}.`);
  process.exit(2);
}

const env = { PATH: [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter) };
const { result } = concurrently(
  Object.entries(PARTS)
    .filter(([name]) => asked.length === 0 || asked.includes(name))
    .map(([name, command]) => ({ name, command, env })),
  {
    cwd: ROOT,
    prefix: 'none',
    group: true,
    timings: true,
    maxProcesses: Math.max(2, Math.floor(availableParallelism() / 2)),
  },
);
process.exitCode = await result.then(
  () => 0,
  () => 1,
);
