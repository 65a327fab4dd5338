-- Pads every run of digits to twelve, so that "#2" sorts before "#10". It is stored, because builds of
-- PostgreSQL differ in their collations, and cut short to fit an index entry and a cursor.
create function natural_key(text) returns text language sql immutable strict parallel safe
return left(regexp_replace(regexp_replace(fold($1), '[0-9]+', '000000000000\&', 'g'), '(?<![0-9])0+(?=[0-9]{12})', '', 'g'), 200);

alter table items
  add title_key text collate "C" not null generated always as (natural_key(title)) stored,
  -- The number field or, without one, what follows "#" in the title.
  add number_key text collate "C" generated always as (natural_key(ltrim(coalesce(
    details ->> 'number', details ->> 'issue', details ->> 'boxNumber', substring(title from '# ?([0-9][^ ]*)')
  ), '# '))) stored,
  add paid_key bigint generated always as ((private ->> 'pricePaidCents')::bigint) stored,
  add value_key bigint generated always as ((private ->> 'valueCents')::bigint) stored,
  -- Searched for the owner only.
  add private_text text not null generated always as (fold(btrim(
    coalesce(private ->> 'location', '') || ' ' || coalesce(private ->> 'certificate', '') || ' '
    || coalesce(private ->> 'note', '') || ' ' || joined_values(private -> 'fields')
  ))) stored;

create index items_by_title on items (collection_id, title_key, id) where trashed_at is null and quantity > 0;
create index items_by_number on items (collection_id, number_key, id) where trashed_at is null and quantity > 0;
create index items_by_year on items (collection_id, year, id) where trashed_at is null and quantity > 0;
create index items_by_quantity on items (collection_id, quantity, id) where trashed_at is null and quantity > 0;
create index items_by_paid on items (collection_id, paid_key, id) where trashed_at is null and quantity > 0;
create index items_by_value on items (collection_id, value_key, id) where trashed_at is null and quantity > 0;
create index items_sold_out on items (collection_id, id) where trashed_at is null and quantity = 0;

-- With the default sample, a common word often looks rare, and all its items are read and sorted.
alter table items alter search_text set statistics 300;

-- Every search reads an index's whole pending list, so it is kept short.
create index items_public_words on items using gin (owner_id, search_text gin_trgm_ops)
  with (gin_pending_list_limit = 256);
create index items_private_words on items using gin (owner_id, private_text gin_trgm_ops)
  with (gin_pending_list_limit = 256) where private_text <> '';
