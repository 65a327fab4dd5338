import { globSync } from 'node:fs';
import path from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { createDb, createPool } from '#platform/database/connection.ts';
import { createDatabase, query } from '#test/server.ts';

const SERVER = path.resolve(import.meta.dirname, '../..');

/** Ours may be narrower than the column (a union for text, a shape for JSON), but never of another kind or nullness. */
const COMPARISON = `
  import type { Selectable } from 'kysely';
  import type { Tables } from '#platform/database/tables.ts';
  type Nullable<T> = null extends T ? true : false;
  type Fits<Ours, Live> = Json extends Live ? true : [Ours, Nullable<Ours>] extends [Live, Nullable<Live>] ? true : false;
  type Columns<Ours, Live> = {
    [C in keyof Ours | keyof Live]: C extends keyof Ours & keyof Live ? (Fits<Ours[C], Live[C]> extends true ? never : C) : C;
  }[keyof Ours | keyof Live];
  type Name = Exclude<keyof Tables | keyof DB, 'socketIoAttachments'>;
  type Disagreements = {
    [T in Name]: T extends keyof Tables & keyof DB ? \`\${T}.\${Columns<Selectable<Tables[T]>, Selectable<DB[T]>> & string}\` : T;
  }[Name];`;

async function disagreements(url) {
  const db = createDb(createPool(url, 1, () => undefined));
  const live = await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string', numericParser: 'number' }),
    camelCase: true,
    includePattern: 'public.*',
    typeMapping: { int8: 'number' },
    outFile: null,
  }).finally(() => db.destroy());

  const file = path.join(SERVER, 'src/live_schema.ts');
  const options = {
    strict: true,
    module: ts.ModuleKind.NodeNext,
    types: ['node'],
    allowImportingTsExtensions: true,
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (name) => (name === file ? live + COMPARISON : ts.sys.readFile(name));
  const program = ts.createProgram([file, ...globSync(path.join(SERVER, 'src/**/*.ts'))], options, host);
  const type = program.getTypeChecker().getTypeAtLocation(program.getSourceFile(file).statements.at(-1));
  return (type.isUnion() ? type.types : [type]).map(({ value }) => value).sort();
}

test('each tables.ts differs from the live schema only where this test has altered it', async () => {
  const url = await createDatabase();
  await query(
    url,
    `create table scratch (note text);
    alter table follows add note text, alter created_at drop not null;
    alter table sign_in_codes alter tries type text`,
  );
  expect(await disagreements(url)).toEqual([
    'follows.createdAt',
    'follows.note',
    'scratch',
    'signInCodes.tries',
  ]);
});
