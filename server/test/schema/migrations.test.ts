import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { migrationDigests } from '../../../scripts/migration_digests.ts';

const STORED = path.resolve(import.meta.dirname, '../fixtures/stored');

test.each(globSync('*', { cwd: STORED }))(
  'the migrations of %s are unchanged, and new ones follow them',
  (release) => {
    const released = Object.entries(
      JSON.parse(readFileSync(path.join(STORED, release, 'migrations.json'), 'utf8')),
    );
    expect(Object.entries(migrationDigests()).slice(0, released.length)).toEqual(released);
  },
);
