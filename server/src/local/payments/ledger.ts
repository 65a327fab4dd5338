import { sql } from 'kysely';
import type Stripe from 'stripe';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { newId } from '#platform/ids.ts';

/** What the stand-in keeps. Stripe's objects are cut from the SDK's own types. */
export interface Kept {
  acct: { id: string; active: boolean; isEmpty?: boolean };
  platform: Pick<Stripe.Account, 'id' | 'country' | 'default_currency'>;
  po: Pick<Stripe.Payout, 'id' | 'object' | 'status' | 'failure_message'>;
  link: { id: string; account: string; returnUrl: string; expiresAt: number };
  pi: Pick<
    Stripe.PaymentIntent,
    'id' | 'object' | 'amount' | 'currency' | 'status' | 'client_secret' | 'transfer_group'
  > & { latest_charge: string | null; declines: number; cardClosed?: boolean };
  tr: Pick<
    Stripe.Transfer,
    | 'id'
    | 'object'
    | 'amount'
    | 'currency'
    | 'destination'
    | 'amount_reversed'
    | 'reversed'
    | 'source_transaction'
    | 'transfer_group'
  >;
  trr: Pick<Stripe.TransferReversal, 'id' | 'object' | 'amount' | 'metadata'>;
  re: Pick<Stripe.Refund, 'id' | 'object' | 'amount' | 'status' | 'payment_intent'>;
  dp: Pick<Stripe.Dispute, 'id' | 'object' | 'amount' | 'status' | 'payment_intent'>;
  key: { id: string; request: string; status: number; body: object; expiresAt: number };
}

declare module '#platform/database/tables.ts' {
  interface Tables {
    testProcessorObjects: { id: string; kind: keyof Kept; parent: string | null; body: object };
  }
}

export class Rejection extends Error {
  readonly status: number;
  readonly code: string;

  constructor(code: string, message: string, status = 400) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export const newObjectId = (prefix: string): string => `${prefix}_${newId().replaceAll('-', '')}`;

export async function read<Kind extends keyof Kept>(
  ctx: Context,
  kind: Kind,
  id: string,
): Promise<Kept[Kind] | undefined> {
  const row = await ctx.db
    .selectFrom('testProcessorObjects')
    .select('body')
    .where('id', '=', id)
    .where('kind', '=', kind)
    .executeTakeFirst();
  return row?.body as Kept[Kind] | undefined;
}

export async function existing<Kind extends keyof Kept>(
  ctx: Context,
  kind: Kind,
  id: string,
): Promise<Kept[Kind]> {
  const object = await read(ctx, kind, id);
  if (!object) throw new Rejection('resource_missing', `No such object: ${id}`, 404);
  return object;
}

export async function list<Kind extends keyof Kept>(
  ctx: Context,
  kind: Kind,
  parent: string,
): Promise<Kept[Kind][]> {
  const rows = await ctx.db
    .selectFrom('testProcessorObjects')
    .select('body')
    .where('kind', '=', kind)
    .where('parent', '=', parent)
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => row.body as Kept[Kind]);
}

export async function keep<Kind extends keyof Kept>(
  ctx: Context,
  kind: Kind,
  body: Kept[Kind],
  parent: string | null = null,
): Promise<Kept[Kind]> {
  await ctx.db
    .insertInto('testProcessorObjects')
    .values({ id: body.id, kind, parent, body })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ body }))
    .execute();
  return body;
}

/** One change at a time, across servers, so that a payment and its cancellation cannot both succeed. */
export function alone<Result>(ctx: Context, work: (ctx: Context) => Promise<Result>): Promise<Result> {
  return transaction(ctx, async (ctx) => {
    await sql`select pg_advisory_xact_lock(hashtext('test_processor'))`.execute(ctx.db);
    return work(ctx);
  });
}

export type Operation = (ctx: Context, sent: never, id: string) => Promise<object>;

export const listReply = (data: object[]): object => ({ object: 'list', has_more: false, data });
