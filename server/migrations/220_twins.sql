-- Pieces that were split from an item. All that come from one item share its id as their root.
create table item_splits (
  item_id uuid primary key references items on delete cascade,
  root_id uuid not null,
  split_at timestamptz not null
);
create index on item_splits (root_id);

insert into item_splits (item_id, root_id, split_at)
with recursive split as (
  select (change ->> 'id')::uuid as id, (change -> 'split' ->> 'originalId')::uuid as original_id
  from bulk_batches, json_array_elements(changes) as change where change -> 'split' is not null
), line as (
  select id, original_id as root_id from split where original_id not in (select id from split)
  union all select split.id, root_id from split join line on line.id = split.original_id
)
select id, root_id, created_at from line join items using (id);

-- An item whose pieces went into its twin. Its own row waits out of sight while the action can be undone.
-- This one stays, so that an older export still finds those pieces by the id that they had.
create table item_joins (
  id uuid primary key,
  item_id uuid not null references items on delete cascade,
  root_id uuid not null,
  action_id uuid references bulk_actions on delete set null,
  pieces integer not null,
  -- The tags, photos and asking price that the twin lacked.
  gained json not null
);
create index on item_joins (item_id);
create index on item_joins (action_id) where action_id is not null;

-- The likes, sales and other rows that went along, for Undo.
create table item_join_rows (
  join_id uuid not null references item_joins on delete cascade,
  source text not null,
  row_key text not null,
  primary key (join_id, source, row_key)
);
