create function commonest_key(counts jsonb) returns text language sql immutable parallel safe
return (select key from jsonb_each(counts) where value::integer > 0 order by value::integer desc, key limit 1);

create table collections (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  description text not null default '',
  cover_id uuid,
  mode text not null check (mode in ('for_sale', 'display_only')),
  visibility text not null check (visibility in ('community', 'link', 'private')),
  link_key text not null,
  chosen_category text,
  category text not null generated always as (coalesce(chosen_category, commonest_key(category_counts), 'other')) stored,
  -- These three are kept by the triggers on items.
  category_counts jsonb not null default '{}',
  item_count integer not null default 0,
  piece_count bigint not null default 0,
  pinned boolean not null default false,
  position integer not null default 0,
  rarity_votes boolean not null default true,
  trashed_at timestamptz,
  created_at timestamptz not null,
  check (mode = 'display_only' or visibility = 'community')
) with (fillfactor = 70);
create unique index collections_name_key on collections (owner_id, lower(name)) where trashed_at is null;
create index on collections (owner_id);
create index on collections (trashed_at) where trashed_at is not null;
call track_media('collections', 'cover_id');

create table collection_follows (
  user_id uuid not null references users on delete cascade,
  collection_id uuid not null references collections on delete cascade,
  -- The key that opened a link-only collection. It stops working when the owner renews theirs.
  link_key text,
  visited_at timestamptz not null,
  created_at timestamptz not null,
  primary key (user_id, collection_id)
);
create index on collection_follows (collection_id);

create function joined_values(fields jsonb) returns text language sql immutable parallel safe
return (select coalesce(string_agg(value, ' '), '') from jsonb_each_text(fields));

create function joined_words(words text[]) returns text language sql immutable parallel safe
return array_to_string(words, ' ');

create table items (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  collection_id uuid not null references collections on delete cascade,
  title text not null,
  category text not null,
  condition text,
  year integer,
  notes text not null default '',
  photo_ids uuid[] not null default '{}',
  quantity integer not null default 1 check (quantity >= 0),
  tags text[] not null default '{}',
  details jsonb not null default '{}',
  grade jsonb,
  barcode text,
  asking_price_cents bigint,
  private jsonb not null default '{}',
  -- The one listing that holds the item.
  listing_id uuid,
  trashed_at timestamptz,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- Public facts only.
  search_text text not null generated always as (fold(
    title || ' ' || joined_values(details) || ' ' || joined_words(tags) || ' ' || joined_values(grade) || ' '
    || coalesce(year::text, '') || ' ' || translate(coalesce(barcode, ''), ' +-', '') || ' ' || notes
  )) stored
);
-- It answers a page by itself. Otherwise a large collection is read by primary key, past everyone else's items.
create index on items (collection_id, id) include (trashed_at, quantity);
create index on items (owner_id, id);
create index items_with_photos on items (collection_id, id) where photo_ids <> '{}' and trashed_at is null and quantity > 0;
create index items_held on items (collection_id) where listing_id is not null;
create index on items (trashed_at) where trashed_at is not null;
call track_media('items', 'photo_ids');

-- Counts follow every write to items, whichever area makes it, once per statement.
create type item_tally as (collection_id uuid, category text, items bigint, pieces bigint);

create function apply_item_tallies(tallies item_tally[]) returns void language plpgsql as $$
declare
  change record;
begin
  for change in
    select collection_id, category, sum(items) as items, sum(pieces) as pieces from unnest(tallies)
    group by 1, 2 having sum(items) <> 0 or sum(pieces) <> 0 order by 1
  loop
    update collections set
      item_count = item_count + change.items,
      piece_count = piece_count + change.pieces,
      category_counts = category_counts || jsonb_build_object(
        change.category, coalesce((category_counts -> change.category)::integer, 0) + change.items)
    where id = change.collection_id;
  end loop;
end $$;

create function count_items() returns trigger language plpgsql as $$
declare
  tallies item_tally[] := '{}';
begin
  if tg_op <> 'INSERT' then
    tallies := array(select (collection_id, category, -count(*), -sum(quantity))::item_tally from old_rows
      where trashed_at is null and quantity > 0 group by collection_id, category);
  end if;
  if tg_op <> 'DELETE' then
    tallies := tallies || array(select (collection_id, category, count(*), sum(quantity))::item_tally from new_rows
      where trashed_at is null and quantity > 0 group by collection_id, category);
  end if;
  perform apply_item_tallies(tallies);
  return null;
end $$;
create trigger items_added after insert on items referencing new table as new_rows execute function count_items();
create trigger items_changed after update on items referencing old table as old_rows new table as new_rows execute function count_items();
create trigger items_deleted after delete on items referencing old table as old_rows execute function count_items();

-- Picture URLs end at once when fewer people may see what they show.
-- Rows are paired by grouping, since a join planned for one row would be kept for ten thousand.
create function revoke_media_of_items() returns trigger language plpgsql as $$
declare
  withdrawn uuid[] := array(
    select distinct unnest(photo_ids) from (
      select any_value(photo_ids) filter (where is_old) as photo_ids,
        any_value(collection_id) filter (where is_old) as source, any_value(collection_id) filter (where not is_old) as target,
        bool_and((trashed_at is null) = is_old) as just_trashed
      from (
        select id, true as is_old, photo_ids, collection_id, trashed_at from old_rows
        union all select id, false, null, collection_id, trashed_at from new_rows
      ) versions group by id
    ) item
    where just_trashed or (source <> target
      and (select visibility <> 'private' from collections where id = source) is not false
      and (select visibility <> 'community' from collections where id = target))
  );
begin
  if withdrawn <> '{}' then perform revoke_media(withdrawn); end if;
  return null;
end $$;
create trigger items_withdrawn after update on items referencing old table as old_rows new table as new_rows
execute function revoke_media_of_items();

create function revoke_media_of_collection() returns trigger language plpgsql as $$
begin
  perform revoke_media(array(select unnest(photo_ids) from items where collection_id = new.id) || new.cover_id);
  return null;
end $$;
create trigger collection_withdrawn after update on collections for each row
when (
  (old.trashed_at is null and new.trashed_at is not null)
  or (old.visibility <> new.visibility and (old.visibility = 'community' or new.visibility = 'private'))
  or (old.link_key <> new.link_key and new.visibility = 'link')
)
execute function revoke_media_of_collection();
