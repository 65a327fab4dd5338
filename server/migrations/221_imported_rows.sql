-- What a file last said of an item, so that the next import applies only what has changed in the file.
-- An item that was combined with others has the rows of them all.
create table imported_rows (
  item_id uuid not null references items on delete cascade,
  row_key text collate "C" not null,
  -- Where it was imported to. The row finds its item from there, also after a move.
  collection_id uuid not null,
  said json not null,
  primary key (item_id, row_key)
);

-- What an import changed in an item that was there before. It goes with the item.
create table import_changes (
  import_id uuid not null references imports on delete cascade,
  item_id uuid not null references items on delete cascade,
  before json not null,
  -- Release 0.1 did not keep it.
  after json,
  pieces_added integer not null,
  rows_before json not null,
  applied_at timestamptz not null,
  primary key (import_id, item_id)
);
create index on import_changes (item_id);

insert into import_changes (import_id, item_id, before, pieces_added, rows_before, applied_at)
select import_id, items.id, was, (was ->> 'whileQuantity')::integer - (was ->> 'quantity')::integer, '[]', applied_at
from import_batches, json_array_elements(replaced) as was join items on items.id = (was ->> 'id')::uuid;
alter table import_batches drop replaced;

-- "imported" counts rows, of which several may make one item.
alter table imports add items_written integer not null default 0, add stayed json;
update imports set items_written = imported;
