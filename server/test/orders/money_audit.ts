import { expect } from 'vitest';

const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

function auditMoney(order, lines, objects) {
  const ofOrder = (kind) =>
    objects.filter(({ object, transfer_group }) => object === kind && transfer_group === order.id);
  const charges = ofOrder('payment_intent').filter(({ status }) => status === 'succeeded');
  const refunds = objects.filter(
    ({ object, payment_intent }) => object === 'refund' && charges.some(({ id }) => id === payment_intent),
  );
  const [charged, refunded] = [sum(charges, 'amount'), sum(refunds, 'amount')];
  const paidOut = sum(ofOrder('transfer'), 'amount') - sum(ofOrder('transfer'), 'amount_reversed');
  const total = sum(lines, 'price_cents') + order.shipping_cents;
  const missing = sum(lines, 'refund_cents');
  const fullFee = Math.round(
    sum(
      lines.filter((line) => line.refund_cents === null),
      'price_cents',
    ) * 0.08,
  );
  const fee = paidOut > 0 ? Math.round((fullFee * (total - refunded)) / (total - missing)) : 0;
  const isHeld = ['paid', 'shipped', 'disputed'].includes(order.status) || order.chargeback === 'open';

  // A trade can be paid for, and then never start.
  expect(order.status === 'cancelled' ? [0, order.partner_id && total] : [total]).toContain(charged);
  expect((isHeld ? charged - refunded : 0) + paidOut + refunded + fee).toBe(charged);
  expect([order.paid_out_cents, order.refunded_cents]).toEqual([paidOut, refunded]);
  if (!order.chargeback) expect(refunded).toBeGreaterThanOrEqual(missing);
  if (paidOut > 0) expect(order.status).toBe('delivered');
  if (refunded === total && total > 0) expect(['refunded', 'cancelled']).toContain(order.status);
}

/** Checks the books of these items against the processor's, once every deadline has passed. Resolves to their orders. */
export async function audit(server, itemIds, piecesEach) {
  const lines = await server.sql('select * from order_lines where item_id = any($1)', [itemIds]);
  const orders = await server.sql('select * from orders where id = any($1)', [
    lines.map((line) => line.order_id),
  ]);
  const objects = (await server.sql('select body from test_processor_objects')).map((row) => row.body);
  const orderOf = (id) => orders.find((order) => order.id === id);
  for (const order of orders) {
    order.lines = lines.filter((line) => line.order_id === order.id);
    auditMoney(order, order.lines, objects);
    const partner = orderOf(order.partner_id);
    if (partner) expect(partner.status === 'cancelled').toBe(order.status === 'cancelled');
    if (partner && !partner.tracking && !order.tracking)
      expect(partner.status === 'refunded').toBe(order.status === 'refunded');
  }

  const gone = lines.filter((line) => {
    const { status, tracking, partner_id } = orderOf(line.order_id);
    const cameBack =
      status === 'refunded' && !tracking && !orderOf(partner_id)?.tracking && line.refund_cents === null;
    return status !== 'cancelled' && !cameBack;
  });
  const soldListings = gone.flatMap((line) => line.listing_id ?? []);
  expect(new Set(soldListings).size).toBe(soldListings.length);
  const items = await server.sql(
    `select id, quantity, held_pieces, array(select holder_id from holds where item_id = items.id) as holders,
      array(select id from listings where item_id = items.id and status = 'active') as listed
    from items where id = any($1)`,
    [itemIds],
  );
  for (const { id, quantity, held_pieces, holders, listed } of items) {
    expect(
      sum(
        gone.filter((line) => line.item_id === id),
        'quantity',
      ) + quantity,
    ).toBe(piecesEach);
    expect([holders, held_pieces]).toEqual([listed, listed.length]);
  }
  return orders;
}
