create table listings (
  id uuid primary key,
  item_id uuid references items on delete set null,
  seller_id uuid not null references users on delete cascade,
  type text not null check (type in ('auction', 'buy_now')),
  price_cents integer,
  start_bid_cents integer,
  reserve_cents integer,
  current_bid_cents integer,
  bid_count integer not null default 0,
  shipping_cents integer not null,
  currency text not null,
  ends_at timestamptz,
  status text not null check (status in ('draft', 'active', 'ended_sold', 'ended_unsold', 'sold', 'cancelled')),
  created_at timestamptz not null
);
create index on listings (item_id);
