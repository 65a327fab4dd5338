import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ROOT } from '#test/operating.ts';
import { newDataDir } from '#test/server.ts';

test('where MediaMTX has no build, the launcher says so and goes on', async () => {
  const home = newDataDir();
  await mkdir(home);
  const withoutMediaMtx =
    '#!/bin/sh\nfor file; do :; done\n[ "$1" = --version ] || ! grep -q mediamtx "$file"';
  await writeFile(`${home}/micromamba`, withoutMediaMtx, { mode: 0o755 });
  // As anyone but root, so that its cache is under HOME.
  const launch = `process.getuid = () => 1000;
    (await import(${JSON.stringify(`${ROOT}/scripts/launcher/toolchain.mjs`)})).useToolchain();
    console.log('Started');`;
  const printed = execFileSync(process.execPath, ['--input-type=module', '--eval', launch], {
    env: { HOME: home, PATH: `${home}:/usr/bin:/bin` },
    encoding: 'utf8',
  });
  expect(printed).toMatch(/Live video is off.*\nStarted/);
});
