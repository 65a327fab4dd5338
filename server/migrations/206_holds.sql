-- Pieces that are promised: one by a listing, or any number by an accepted offer.
create table holds (
  holder_id uuid not null,
  item_id uuid not null references items on delete cascade,
  holder_kind text not null check (holder_kind in ('listing', 'offer')),
  pieces integer not null check (pieces > 0),
  primary key (holder_id, item_id)
);
create index on holds (item_id);
create unique index holds_one_listing on holds (item_id) where holder_kind = 'listing';

-- The sum sits on the item, so that whoever locks the item sees it, and no write can take a promised piece.
alter table items
  add held_pieces integer not null default 0,
  add constraint holds_within_quantity check (held_pieces between 0 and quantity);

create function count_holds() returns trigger language plpgsql as $$
begin
  update items set held_pieces = held_pieces + change.pieces * case tg_op when 'INSERT' then 1 else -1 end
  from (select item_id, sum(pieces) as pieces from changed group by item_id) change
  where items.id = change.item_id;
  return null;
end $$;
create trigger holds_added after insert on holds referencing new table as changed execute function count_holds();
create trigger holds_deleted after delete on holds referencing old table as changed execute function count_holds();

insert into holds (holder_id, item_id, holder_kind, pieces)
select listing_id, id, 'listing', 1 from items where listing_id is not null;

alter table items drop listing_id;
create index items_held on items (collection_id) where held_pieces > 0;
