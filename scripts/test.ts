import path from 'node:path';
import { ROOT, run } from './launcher/steps.mjs';

function check(title: string, tool: string, args: string[], folder = '.'): void {
  console.log(`\n${title}`);
  run(process.execPath, [path.join(ROOT, 'node_modules/.bin', tool), ...args], path.join(ROOT, folder));
}

for (const project of ['domain', 'server', 'app', 'app/service_worker', '.'])
  check(`Types: ${project}`, 'tsc', ['-p', project]);
check('Lint', 'eslint', ['.']);
check('Formatting', 'prettier', ['--check', '.']);
check('Domain and server', 'vitest', ['run']);
check('The app, as iOS and Android', 'jest', ['--forceExit'], 'app');
check(
  'Phone bundles',
  'expo',
  ['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', 'dist/native'],
  'app',
);
console.log('\nXcode and Gradle projects');
run(process.execPath, ['scripts/native_projects.ts']);
check('Browser', 'playwright', ['test']);
