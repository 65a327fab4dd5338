import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '#test/server.ts';

const server = await serverForFile();

const MANY = 300;

test('a connection that has only seen a short history does not read all of it for each item', async () => {
  const owner = await server.signUp();
  const shelf = await owner.addCollection();
  await server.sql(
    `insert into items (id, owner_id, collection_id, title, category, created_at, updated_at)
     select uuidv7(), $1, $2, 'Card ' || n, 'trading_cards', now(), now() from generate_series(1, $3::integer) n`,
    [owner.id, shelf.id, MANY],
  );
  const client = new pg.Client(server.settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  const revalue = (titles, valueCents) =>
    client.query('update items set private = $2 where title like $1', [
      titles,
      { valueCents, currency: 'USD' },
    ]);
  await client.query('analyze');
  for (let cents = 1; cents <= 8; cents++) await revalue('Card 1', cents);

  await client.query('begin');
  await revalue('Card %', 500);
  const { rows } = await client.query(
    `select n_tup_ins as written, seq_tup_read as scanned from pg_stat_xact_user_tables where relname = 'item_values'`,
  );

  expect(rows[0].written).toBeGreaterThanOrEqual(MANY);
  expect(rows[0].scanned).toBeLessThan(MANY);
});
