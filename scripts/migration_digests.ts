import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS_DIR } from '../server/src/platform/package_files.ts';

/** In the order that they run. A release records these, and a test then holds them still. */
export function migrationDigests(): Record<string, string> {
  const digestOf = (name: string): string => hash('sha256', readFileSync(path.join(MIGRATIONS_DIR, name)));
  return Object.fromEntries(
    readdirSync(MIGRATIONS_DIR)
      .sort()
      .map((name) => [name, digestOf(name)]),
  );
}
