-- An order outlives its listing, its item and both people, so none of them is a foreign key.
create table orders (
  id uuid primary key,
  listing_id uuid not null,
  listing_type text not null,
  item_id uuid not null,
  buyer_id uuid not null,
  seller_id uuid not null,
  facts jsonb not null,
  photo_ids uuid[] not null,
  item_cents integer not null,
  shipping_cents integer not null,
  fee_cents integer not null,
  currency text not null,
  status text not null
    check (status in ('awaiting_payment', 'paid', 'shipped', 'delivered', 'disputed', 'refunded', 'cancelled')),
  ship_to jsonb,
  carrier text,
  tracking text,
  pay_deadline timestamptz not null,
  deliver_at timestamptz,
  dispute_reason text,
  payment_intent_id text unique,
  -- Set for as long as the processor could still take the payment.
  client_secret text,
  charge_id text,
  paid_at timestamptz,
  payout_status text check (payout_status in ('held', 'releasing', 'released', 'failed', 'reversed')),
  -- These two follow the processor's records, whoever made them.
  paid_out_cents integer not null default 0,
  refunded_cents integer not null default 0,
  refund_status text check (refund_status in ('pending', 'succeeded', 'failed')),
  chargeback text check (chargeback in ('open', 'won', 'lost')),
  -- Part of every idempotency key. It rises only once the processor has confirmed that a try came to nothing.
  attempt integer not null default 0,
  -- When the order is next compared with the processor and the clock.
  check_at timestamptz,
  added_item_id uuid references items on delete set null,
  created_at timestamptz not null
);
create unique index orders_one_per_listing on orders (listing_id) where status <> 'cancelled';
create index on orders (buyer_id, id);
create index on orders (seller_id, id);
create index on orders (check_at) where check_at is not null;
create index on orders (added_item_id) where added_item_id is not null;
create index orders_disputed on orders (id) where status = 'disputed';
call track_media('orders', 'photo_ids');
