alter table listings
  -- What was advertised, copied when it ends. Until then the item is frozen, and says the same.
  add facts jsonb,
  add photo_ids uuid[] not null default '{}',
  add keep_listed boolean not null default false,
  -- The one order that has it. A cancelled order lets go.
  add order_id uuid;
call track_media('listings', 'photo_ids');

update listings set order_id = orders.id from orders where orders.listing_id = listings.id and orders.status <> 'cancelled';

update listings set facts = orders.facts, photo_ids = orders.photo_ids
from orders where orders.listing_id = listings.id and listings.status in ('sold', 'ended_unsold', 'cancelled');

update listings set photo_ids = items.photo_ids, facts = jsonb_build_object(
  'title', title, 'category', category, 'condition', condition, 'year', year, 'notes', notes,
  'tags', tags, 'details', details, 'grade', grade, 'barcode', barcode)
from items where items.id = listings.item_id and listings.facts is null and listings.status in ('sold', 'ended_unsold', 'cancelled');

alter table listing_marks
  drop constraint listing_marks_kind_check,
  add check (kind in ('saved', 'watching', 'alerted', 'basket'));

create table shops (
  seller_id uuid primary key references users on delete cascade,
  further_piece_cents integer
);
