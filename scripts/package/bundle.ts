import { globSync, readFileSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import { ROOT } from '../launcher/steps.mjs';

/** As deep as server/src/platform, so that package_files.ts finds the same files from both. */
export const BUNDLE_FOLDER = 'server/dist/bundle';

/** These are found, or find their own parts, by paths that the bundler cannot follow. */
const READ_AS_FILES = /^@fontsource|^@techstark\/opencv-js$|^zxing-wasm$|^file-type$/;

function dependenciesOf(folder: string): Record<string, string> {
  const manifest = readFileSync(path.join(ROOT, folder, 'package.json'), 'utf8');
  return (JSON.parse(manifest) as { dependencies: Record<string, string> }).dependencies;
}

/** The root's dependencies are installed with the package, and all others are bundled into it. */
function externalPackages(): string[] {
  const installed = dependenciesOf('.');
  for (const [name, range] of Object.entries(dependenciesOf('server'))) {
    if ((name in installed || READ_AS_FILES.test(name)) && installed[name] !== range)
      throw new Error(`The root package.json must depend on ${name}@${range}, as the server does.`);
  }
  return Object.keys(installed);
}

/** Every file of the bundle lies in one folder, so a worker is always beside the code that starts it. */
const workerAddresses: Plugin = {
  name: 'worker-addresses',
  setup(bundler) {
    bundler.onLoad({ filter: /server\/src\/.*\.ts$/ }, async (file) => ({
      loader: 'ts',
      contents: (await readFile(file.path, 'utf8')).replaceAll(
        /(?<=new URL\(\s*')[\w./]*\/(\w+_worker)\.ts/g,
        './$1.js',
      ),
    }));
  },
};

/** Node runs no TypeScript under node_modules, so an installed server is JavaScript. */
export async function bundleServer(packageRoot: string): Promise<void> {
  const outdir = path.join(packageRoot, BUNDLE_FOLDER);
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/cli.ts', ...globSync('server/src/**/*_worker.ts', { cwd: ROOT })],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    keepNames: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    external: externalPackages(),
    plugins: [workerAddresses],
    // The CommonJS packages inside call `require`.
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
    logLevel: 'error',
  });
}

if (import.meta.main) await bundleServer(ROOT);
