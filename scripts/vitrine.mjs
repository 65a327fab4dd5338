#!/usr/bin/env node
// Help and mistakes are answered here, on Node 20, before anything is installed.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildWebApp, installPackages } from './launcher/checkout.mjs';
import { handOver, ROOT } from './launcher/steps.mjs';
import { hasOwnToolchain, useToolchain } from './launcher/toolchain.mjs';
import { COMMANDS, helpFor } from './launcher/usage.mjs';

/** @type {(line: string, code?: number) => never} */
function end(line, code = 2) {
  (code === 0 ? console.log : console.error)(line);
  process.exit(code);
}

const words = process.argv.slice(2);
const flags = words.filter((word) => word.startsWith('-'));
const [name = 'help', ...given] = words.filter((word) => !word.startsWith('-'));

if (flags.includes('--version'))
  end(JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8')).version, 0);
if (name === 'help') end(helpFor(given[0] ?? ''), 0);
const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
if (!command) end(`There is no command "${name}". Use one of: ${Object.keys(COMMANDS).join(', ')}.`);
if (flags.includes('--help') || flags.includes('-h')) end(helpFor(name), 0);

const unknown = flags.find((flag) => flag !== command.flag);
if (unknown) end(`There is no option ${unknown}. Usage: vitrine ${command.form}`);
const verbs = given.splice(0, command.verb ? 1 : 0);
const countFits = command.takes === 'files' ? given.length > 0 : given.length === (command.takes ? 1 : 0);
if (verbs[0] !== command.verb || !countFits) end(`Usage: vitrine ${command.form}`);
if (name === 'start' && flags.includes('--local') === Boolean(process.env.PUBLIC_URL)) {
  end(
    process.env.PUBLIC_URL
      ? '--local cannot be used with PUBLIC_URL.'
      : 'Set PUBLIC_URL to the address that people will use, or try Vitrine on this machine with "vitrine start --local".',
  );
}

// `npm run` moves to the checkout, and paths are meant from where it was typed.
if (process.env.npm_lifecycle_event === 'vitrine' && process.env.INIT_CWD)
  process.chdir(process.env.INIT_CWD);

const SOURCE = 'server/src/cli.ts';
const isCheckout = existsSync(path.join(ROOT, SOURCE));
if (isCheckout || !hasOwnToolchain()) useToolchain();
if (isCheckout) installPackages();
if (isCheckout && name === 'start') buildWebApp();
handOver(isCheckout ? SOURCE : 'server/dist/bundle/cli.js', [
  [name, ...verbs, ...new Set(flags)].join(' '),
  ...given,
]);
