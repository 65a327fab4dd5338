-- Pieces sold or traded outside the marketplace. Only the item's owner ever reads a row.
create table item_sales (
  id uuid primary key,
  item_id uuid not null references items on delete cascade,
  kind text not null check (kind in ('sold', 'traded')),
  quantity integer not null check (quantity > 0),
  sold_on date not null,
  -- For all the pieces together.
  price_cents bigint,
  currency text,
  note text not null default '',
  created_at timestamptz not null,
  check (price_cents is null or currency is not null)
);
create index on item_sales (item_id);
