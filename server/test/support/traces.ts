import { fileStore } from '#adapters/file_store.ts';

/** Every row of every table, in any schema, and every stored file, as `[where, text]`. */
export async function everythingStored(server) {
  const tables = await server.sql(
    "select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const selects = tables.map(
    ({ schemaname, tablename }) =>
      `select '${tablename}' as place, whole::text from "${schemaname}"."${tablename}" whole`,
  );
  const stored = (await server.sql(selects.join(' union all '))).map(({ place, whole }) => [place, whole]);
  const files = fileStore(server.ctx);
  for await (const key of files.keys())
    stored.push([`files/${key.split('/')[0]}`, key + (await files.read(key))?.toString('latin1')]);
  return stored;
}

export function placesWith(stored, markers) {
  const hits = stored.filter(([, text]) => markers.some((marker) => text.toLowerCase().includes(marker)));
  return [...new Set(hits.map(([place]) => place))].sort();
}
