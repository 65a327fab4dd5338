-- The pieces that a profile leads with.
create table favourites (
  item_id uuid primary key references items on delete cascade,
  owner_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on favourites (owner_id);
