import { getAccount } from '#features/accounts/public.ts';
import { storedVideos } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import {
  batchesOf,
  columnsOf,
  listNamed,
  selectionOf,
  trashOf,
  type Row,
  type Selection,
} from './account_repository.ts';

interface AccountFile {
  name: string;
  content: Iterable<Buffer> | AsyncIterable<string>;
  compress: boolean;
}

/** The ids that the exported rows name. */
interface Named {
  media: Set<string>;
  people: Set<string>;
}

async function* jsonOf(
  ctx: Context,
  userId: string,
  selection: Selection,
  named: Named,
): AsyncIterable<string> {
  const { table, omit, onlyFor } = selection;
  const columns = await columnsOf(ctx.db, table);
  const exported = columns.filter(({ name, isComputed }) => !isComputed && !omit?.includes(name));

  function shown(row: Row): Row {
    if (onlyFor && row[onlyFor[1]] !== userId) row[onlyFor[0]] = null;
    for (const { name, namesMedia, namesPerson } of exported) {
      const isPerson = namesPerson || ctx.policies[table]?.looseIds?.[name]?.includes('users');
      const ids = namesMedia || isPerson ? ([row[name] ?? []].flat() as string[]) : [];
      for (const id of ids) (namesMedia ? named.media : named.people).add(id);
    }
    return Object.fromEntries(exported.map(({ name }) => [name, row[name]]));
  }

  let separator = '';
  yield '[';
  for await (const rows of batchesOf(ctx.db, selection, columns)) {
    if (rows.length === 0) continue;
    yield separator + rows.map((row) => `\n${JSON.stringify(shown(row))}`).join();
    separator = ',';
  }
  yield '\n]\n';
}

/**
 * All of an account but its collections: what each table's policy exports, and the Trash. Each file must be read before
 * the next is asked for. The photos that they name are added to `photoIds`, for the archive to store.
 */
export async function* accountFiles(
  ctx: Context,
  userId: string,
  photoIds: Set<string>,
): AsyncIterable<AccountFile> {
  const user = await getAccount(ctx, userId);
  const named: Named = { media: new Set(), people: new Set() };
  const folders = {
    account: Object.keys(ctx.policies).flatMap((table) => selectionOf(ctx.policies, table, user) ?? []),
    trash: trashOf(userId),
  };
  for (const [folder, selections] of Object.entries(folders)) {
    for (const selection of selections)
      yield {
        name: `${folder}/${selection.table}.json`,
        content: jsonOf(ctx, userId, selection, named),
        compress: true,
      };
  }
  const people = await listNamed(ctx.db, userId, [...named.people]);
  yield {
    name: 'account/people.json',
    content: [Buffer.from(JSON.stringify(people, null, 2))],
    compress: true,
  };
  for (const { id, extension, open } of await storedVideos(ctx, [...named.media])) {
    named.media.delete(id);
    yield { name: `videos/${id}.${extension}`, content: await open(), compress: false };
  }
  for (const id of named.media) photoIds.add(id);
}
