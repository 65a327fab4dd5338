create table listings (
  id uuid primary key,
  item_id uuid references items on delete cascade,
  seller_id uuid not null references users on delete cascade,
  type text not null check (type in ('auction', 'buy_now')),
  price_cents integer,
  start_bid_cents integer,
  reserve_cents integer,
  current_bid_cents integer,
  present_cents integer not null generated always as (coalesce(current_bid_cents, start_bid_cents, price_cents, 0)) stored,
  bid_count integer not null default 0,
  leader_id uuid references users on delete set null,
  shipping_cents integer not null,
  currency text not null,
  duration_days integer,
  ends_at timestamptz,
  status text not null check (status in ('draft', 'active', 'ended_sold', 'ended_unsold', 'sold', 'cancelled')),
  being_purchased boolean not null default false,
  taken_down boolean not null default false,
  -- Moves on when a draft is published, so that it then counts as new.
  created_at timestamptz not null
);
create index on listings (item_id);
create index on listings (seller_id, created_at, id);
create index on listings (leader_id) where leader_id is not null;
create index listings_due on listings (ends_at) where status = 'active';
create index listings_by_end on listings (coalesce(ends_at, '9999-01-01T00:00:00Z'), id) where status = 'active';
create index listings_by_age on listings (created_at, id) where status = 'active';
create index listings_by_price on listings (present_cents, id) where status = 'active';

create table bids (
  id uuid primary key,
  listing_id uuid not null references listings on delete cascade,
  bidder_id uuid not null references users on delete cascade,
  amount_cents integer not null,
  created_at timestamptz not null,
  unique (listing_id, amount_cents)
);
create index on bids (bidder_id, listing_id, amount_cents);

-- A person saved it, watches it, or has had its ending-soon alert.
create table listing_marks (
  user_id uuid not null references users on delete cascade,
  listing_id uuid not null references listings on delete cascade,
  kind text not null check (kind in ('saved', 'watching', 'alerted')),
  primary key (user_id, kind, listing_id)
);
create index on listing_marks (listing_id, kind);
