import { cp } from 'node:fs/promises';
import { sql } from 'kysely';
import { becomeSeller, bid, buy, checkOut, newModerator, SHIPMENT } from '#test/market.ts';
import { ok } from '#test/server.ts';

const CSV = 'Card Name,Qty,Added\nTide Drifter,2,03/04/2021\n';

/** One of everything, in each state that some route needs. */
async function populate(server) {
  const [owner, other, moderator] = [
    await becomeSeller(await server.signUp()),
    await server.signUp(),
    await newModerator(server),
  ];
  const photoUrl = await owner.addPhoto();
  const shop = await owner.addCollection({ mode: 'for_sale', rarityVotes: true });
  const linked = await owner.addCollection({ visibility: 'link' });
  await other.addCollection();
  await ok(owner.delete(`/collections/${(await owner.addCollection()).id}`));
  const addItem = () =>
    owner.addItem(shop.id, { photoUrls: [photoUrl], quantity: 2, year: 1999, askingPriceCents: 900 });
  const list = async (terms = { type: 'buy_now', priceCents: 4200 }) =>
    ok(owner.post('/listings', { itemId: (await addItem()).id, shippingCents: 500, ...terms }));
  await ok(owner.post(`/items/${(await addItem()).id}/sales`, {}));
  await list();
  await ok(bid(other, await list({ type: 'auction', startBidCents: 100, durationDays: 1 }), 100));
  const { clientSecret } = await checkOut(other, (await list()).id);
  for (const steps of [[], ['ship'], ['ship', 'receive'], ['dispute']]) {
    const { id } = await buy(other, (await list()).id);
    for (const step of steps)
      await ok(
        (step === 'ship' ? owner : other).post(`/orders/${id}/${step}`, { ...SHIPMENT, reason: 'Bent' }),
      );
  }
  await ok(
    other.post('/offers', { toUserId: owner.id, get: [{ itemId: (await addItem()).id }], cashCents: 500 }),
  );
  await ok(other.put(`/users/${owner.id}/follow`));
  await ok(other.put(`/collections/${shop.id}/follow`));
  const chat = await ok(owner.post('/conversations', { userId: other.id }));
  for (const text of ['One', 'Two']) {
    await ok(owner.post('/posts', { caption: text }));
    await ok(other.post(`/collections/${shop.id}/comments`, { text }));
    await ok(owner.post(`/conversations/${chat.id}/messages`, { clientId: text, text }));
  }
  await ok(owner.post('/stories', { mediaUrl: await owner.addPhoto(), kind: 'photo' }));
  const live = await ok(owner.post('/lives', { title: 'Mail day' }));
  await (await server.connect(other)).emitWithAck('live:join', { liveId: live.id });
  await ok(other.post('/reports', { targetKind: 'user', targetId: owner.id, reason: 'Spam' }));
  await ok(owner.upload('/imports', CSV, 'one.csv'));
  const imported = await ok(owner.upload('/imports', 'Title\nReef King\n', 'two.csv'));
  await ok(owner.post(`/imports/${imported.id}/run`, {}));
  const set = await ok(
    owner.post('/checklists', { name: 'Tides', category: 'toys', range: '1-3', shared: true }),
  );
  await ok(owner.post(`/checklists/${set.id}/want-missing`));
  await ok(owner.patch('/me', { wantsPublic: true }));
  await server.sweeper.runDue();
  const s = new URL(photoUrl, server.url).searchParams.get('s');
  return {
    people: [owner, other, moderator],
    photoUrl,
    texts: { s, range: '1-3', clientSecret, cardNumber: '4242424242424242' },
    linkKey: new URL(linked.shareUrl).searchParams.get('key'),
  };
}

/** A populated server that can be put back, so that one route's writes never hide another's targets. */
export async function createWorld(server) {
  await server.sweeper.stop();
  const world = await populate(server);
  const run = async (statement) => (await sql.raw(statement).execute(server.ctx.db)).rows;
  const tables = await run(`
    select table_name::text as name, string_agg(quote_ident(column_name), ',') as columns,
      bool_or(column_name = 'id' and data_type = 'uuid') as keyed
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER' group by 1 order by 1`);
  const each = (statement) => tables.map(statement).join(';');
  await run(`create schema saved; ${each(({ name }) => `create table saved.${name} as table ${name}`)};
    create procedure saved.restore() language plpgsql set session_replication_role = replica as $$ begin
      ${each(
        ({ name, columns }) =>
          `delete from ${name}; insert into ${name} (${columns}) overriding system value select ${columns} from saved.${name}`,
      )};
    end $$`);
  const files = `${server.settings.DATA_DIR}/files`;
  await cp(files, `${files}.saved`, { recursive: true });

  const ids = {};
  for (const { name } of tables.filter(({ keyed }) => keyed))
    ids[name] = (await run(`select id from ${name} order by id limit 8`)).map(({ id }) => id);
  return {
    ...world,
    /** The ids that a name such as `listingId` or `stories` most likely means, and otherwise all of them. */
    idsFor(name) {
      const table =
        {
          ids: 'item',
          photoId: 'medi',
          entryId: 'checklist_e',
          checklists: 'checklists',
          c: 'coll',
          i: 'item',
          u: 'user',
        }[name] ?? name.slice(0, 4);
      const likely = Object.keys(ids).flatMap((known) => (known.startsWith(table) ? ids[known] : []));
      return likely.length > 0 ? likely : Object.values(ids).flatMap((some) => some.slice(0, 2));
    },
    restoreRows: () => run('call saved.restore()'),
    restoreFiles: () => cp(`${files}.saved`, files, { recursive: true, force: false }),
  };
}
