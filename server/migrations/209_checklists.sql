create table checklists (
  id uuid primary key,
  -- Null for the operator's, and for one that its maker deleted while others tracked it.
  maker_id uuid references users on delete set null,
  from_operator boolean not null,
  shared boolean not null,
  revision integer not null,
  -- Of the latest entries, so that loading a file again skips what has not changed.
  digest text not null,
  -- Kept by a trigger.
  tracker_count integer not null default 0,
  created_at timestamptz not null
);
create index on checklists (maker_id);
create index checklists_most_tracked on checklists (tracker_count, id);
call erase_replies_with('checklists');

-- A tracker stays on a revision until they accept the next.
create table checklist_revisions (
  checklist_id uuid not null references checklists on delete cascade,
  revision integer not null,
  name text not null,
  category text not null,
  game text,
  code text,
  year integer,
  printed_total integer,
  aliases text[] not null,
  set_keys text[] collate "C" not null,
  bare_key text collate "C",
  piece_game text not null,
  piece_year integer,
  number_count integer not null default 0,
  entry_count integer not null default 0,
  search_text text not null generated always as (fold(
    name || ' ' || coalesce(game, '') || ' ' || coalesce(code, '') || ' ' || coalesce(year::text, '') || ' ' || joined_words(aliases)
  )) stored,
  primary key (checklist_id, revision)
);
create index checklists_by_set on checklist_revisions using gin (set_keys) with (fastupdate = off);

create table checklist_entries (
  id uuid not null,
  checklist_id uuid not null references checklists on delete cascade,
  -- It is in the revisions from `since` up to, but not in, `until`. A new entry has 0, and so reaches every tracker.
  since integer not null,
  until integer,
  position integer not null,
  number text not null,
  name text not null,
  variant text not null,
  language text not null,
  year integer,
  piece_number text collate "C" not null,
  piece_name text collate "C" not null,
  piece_variant text not null,
  other_variants text[] not null,
  piece_language text not null,
  by_name boolean not null,
  primary key (checklist_id, piece_number, id)
);
create index entries_by_name on checklist_entries (piece_name, checklist_id);

create table checklist_trackers (
  user_id uuid not null references users on delete cascade,
  checklist_id uuid not null references checklists on delete cascade,
  revision integer not null,
  spellings text[] not null default '{}',
  set_keys text[] collate "C" not null default '{}',
  primary key (user_id, checklist_id)
);
create index on checklist_trackers (checklist_id, revision);

create function count_trackers() returns trigger language plpgsql as $$
begin
  update checklists set tracker_count = tracker_count + change.trackers * case tg_op when 'INSERT' then 1 else -1 end
  from (select checklist_id, count(*) as trackers from changed group by 1) change where id = change.checklist_id;
  return null;
end $$;
create trigger trackers_added after insert on checklist_trackers referencing new table as changed execute function count_trackers();
create trigger trackers_deleted after delete on checklist_trackers referencing old table as changed execute function count_trackers();

-- Whether an item is what an entry or a want seeks, in three parts: the set, the piece, and its printing.
-- An issue comes out after its series began, at four a year or faster.
create function set_fits(category text, set_keys text[], bare_key text, game text, year integer, item items)
returns boolean language sql immutable parallel safe as $$
  select item.category = category and (set_keys = '{}' or item.piece_set = any(set_keys))
    and (game = '' or lower(coalesce(item.details ->> 'game', game)) = game or piece_game(item.details) in ('', game))
    and case
      when year is null or strpos(item.piece_set, '@') > 0 then true
      when item.year is null then item.piece_set is distinct from bare_key
      when category <> 'comics' then item.year = year
      else item.year - year between -1 and 1 + coalesce(substring(item.piece_number from '^[0-9]{1,4}')::integer, 0) / 4 end
$$;

create function piece_fits(sought anyelement, item items) returns boolean language sql immutable parallel safe as $$
  select case when sought.piece_number <> '' and item.piece_number <> ''
    then item.piece_number = sought.piece_number
      and (names_agree(item.piece_name, sought.piece_name) or title_repeats_set(item.title, item.piece_set)
        or may_be_translated(piece_language(item.details), piece_game(item.details), item.piece_set))
    else item.piece_name = sought.piece_name and (sought.piece_number = '' or sought.by_name) end
$$;

create function printing_fits(sought anyelement, item items) returns boolean language sql immutable parallel safe as $$
  select (sought.piece_language = '' or sought.piece_language = piece_language(item.details))
    and case when sought.piece_variant <> '' then sought.piece_variant = piece_variant(item.details, item.title)
      else sought.other_variants = '{}' or piece_variant(item.details, item.title) <> all(sought.other_variants) end
$$;

-- Whether two set keys name one set: with and without its year, or by a checklist that the collector trusts.
create function same_set(collector uuid, a text, b text) returns boolean language plpgsql stable parallel safe as $$
begin
  return split_part(a, '@', 1) = split_part(b, '@', 1) or exists (
    select from checklist_revisions edition join checklists on checklists.id = edition.checklist_id
    left join checklist_trackers tracker on tracker.checklist_id = checklists.id and tracker.user_id = collector
    where edition.set_keys && array[a, b] and edition.set_keys || tracker.set_keys @> array[a, b]
      and edition.revision = coalesce(tracker.revision, checklists.revision)
      and (from_operator or maker_id = collector or tracker.user_id is not null));
end $$;

-- A stamp changes whenever a collection's pieces of that set do. Progress is worked out from the items, and a server
-- reuses its answer only while the stamps that it rests on stand.
create table set_stamps (
  collection_id uuid not null references collections on delete cascade,
  piece_set text collate "C" not null,
  stamp bigint not null default random(0, 9007199254740991),
  primary key (collection_id, piece_set)
) with (fillfactor = 70);
insert into set_stamps select distinct collection_id, piece_set from items where piece_set <> '';

create function stamp_sets() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into set_stamps select distinct collection_id, piece_set from new_rows where piece_set <> '' order by 1, 2
    on conflict (collection_id, piece_set) do update set stamp = excluded.stamp;
  elsif tg_op = 'UPDATE' then
    insert into set_stamps select distinct collection_id, piece_set from (
      select id, collection_id, piece_set, category, title, year, details from old_rows where trashed_at is null and quantity > 0
      union all
      select id, collection_id, piece_set, category, title, year, details from new_rows where trashed_at is null and quantity > 0
    ) versions where piece_set <> ''
    group by id, collection_id, piece_set, category, title, year, details having count(*) = 1 order by 1, 2
    on conflict (collection_id, piece_set) do update set stamp = excluded.stamp;
  else
    update set_stamps set stamp = default
    where (collection_id, piece_set) in (select collection_id, piece_set from old_rows where trashed_at is null);
  end if;
  return null;
end $$;
create trigger sets_added after insert on items referencing new table as new_rows execute function stamp_sets();
create trigger sets_changed after update on items referencing old table as old_rows new table as new_rows execute function stamp_sets();
create trigger sets_deleted after delete on items referencing old table as old_rows execute function stamp_sets();
