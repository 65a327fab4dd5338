-- The item whose photo the cover is. It is worked out when a cover is chosen, and when such an item moves or is hidden.
alter table collections add cover_item_id uuid;
create index on collections (cover_id) where cover_id is not null;

create function shown_beside(item items, home uuid) returns boolean language sql stable
return item.trashed_at is null and item.quantity > 0 and (item.collection_id = home or (
  select visibility = 'community' and trashed_at is null from collections where id = item.collection_id));

-- A cover that is an item's photo is shown only while that item is.
create function shown_cover(home collections) returns uuid language sql stable
return case when home.cover_item_id is null or (select shown_beside(items, home.id) from items where id = home.cover_item_id)
  then home.cover_id end;

create function cover_item(home collections) returns uuid language sql stable
return (select id from items where owner_id = home.owner_id and home.cover_id = any(photo_ids)
  order by shown_beside(items, home.id) desc, collection_id = home.id desc limit 1);

create function tie_covers(photos uuid[]) returns void language sql as $$
  update collections set cover_item_id = cover_item(collections) where cover_id = any(photos)
$$;
select tie_covers(array(select cover_id from collections join media on media.id = cover_id where reference_count > 1));

create function tie_new_cover() returns trigger language plpgsql as $$
begin
  update collections set cover_item_id = cover_item(collections) where id = new.id;
  return null;
end $$;
create trigger cover_given after insert on collections for each row when (new.cover_id is not null) execute function tie_new_cover();
create trigger cover_replaced after update of cover_id on collections for each row
when (old.cover_id is distinct from new.cover_id) execute function tie_new_cover();

create function drop_covers_of_items() returns trigger language plpgsql as $$
begin
  update collections set (cover_id, cover_item_id) = (select cover_id, twin from cover_item(collections) twin where twin is not null)
  where cover_id = any(array(select unnest(photo_ids) from old_rows)) and owner_id in (select owner_id from old_rows);
  return null;
end $$;
create trigger items_uncovered after delete on items referencing old table as old_rows execute function drop_covers_of_items();

-- Picture URLs end at once when fewer people may see what they show.
-- Rows are paired by grouping, since a join planned for one row would be kept for ten thousand.
create or replace function revoke_media_of_items() returns trigger language plpgsql as $$
declare
  displaced uuid[];
  withdrawn uuid[];
begin
  select array_agg(photo), array_agg(photo) filter (where left_stock or (source <> target
    and (select visibility <> 'private' from collections where id = source) is not false
    and (select visibility <> 'community' from collections where id = target)))
  into displaced, withdrawn
  from (
    select any_value(photo_ids) filter (where is_old) as photo_ids,
      any_value(collection_id) filter (where is_old) as source, any_value(collection_id) filter (where not is_old) as target,
      bool_and((trashed_at is null) = is_old) or bool_and((quantity > 0) = is_old) as left_stock
    from (
      select id, true as is_old, photo_ids, collection_id, trashed_at, quantity from old_rows
      union all select id, false, null, collection_id, trashed_at, quantity from new_rows
    ) versions group by id
  ) item, unnest(photo_ids) photo
  where left_stock or source <> target;
  if displaced is not null then perform tie_covers(displaced); end if;
  if withdrawn is not null then perform revoke_media(withdrawn); end if;
  return null;
end $$;

create or replace function revoke_media_of_collection() returns trigger language plpgsql as $$
declare
  photos uuid[] := array(select unnest(photo_ids) from items where collection_id = new.id);
begin
  perform tie_covers(photos);
  perform revoke_media(photos || new.cover_id);
  return null;
end $$;
