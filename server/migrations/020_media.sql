create table media (
  id uuid primary key,
  uploader_id uuid references users on delete set null,
  kind text not null check (kind in ('photo', 'video')),
  width integer not null,
  height integer not null,
  placeholder text not null,
  -- Set until the larger sizes have been made.
  finish_at timestamptz,
  -- Part of every signature: raising it ends all URLs given out so far.
  epoch integer not null default 0,
  reference_count integer not null default 0 check (reference_count >= 0),
  -- Null while something refers to it.
  discard_at timestamptz,
  created_at timestamptz not null
);
create index on media (uploader_id);
create index on media (discard_at) where discard_at is not null;
create index on media (finish_at) where finish_at is not null;

create function revoke_media(ids uuid[]) returns void language sql as $$
  update media set epoch = epoch + 1 where id = any(ids)
$$;

create function count_media_references() returns trigger language plpgsql as $$
declare
  read_column text := format('select array_remove(''{}''::uuid[] || ($1).%I, null)', tg_argv[0]);
  dropped uuid[];
  added uuid[];
  change record;
begin
  if tg_op <> 'INSERT' then execute read_column into dropped using old; end if;
  execute read_column into added using new;
  for change in
    select id, sum(delta) as delta
    from (select unnest(added) as id, 1 as delta union all select unnest(dropped), -1) as both_ways
    group by id having sum(delta) <> 0 order by id
  loop
    update media set
      reference_count = reference_count + change.delta,
      discard_at = case when reference_count + change.delta = 0 then timestamptz 'epoch' end
    where id = change.id;
    if not found then raise foreign_key_violation using message = 'the media no longer exists'; end if;
  end loop;
  return null;
end $$;

-- Deletes come in thousands, when a trash is emptied or an account purged, so they are counted once per statement.
create function drop_media_references() returns trigger language plpgsql as $$
begin
  execute format($sql$
    with dropped as (
      select id, count(*) as times from (select unnest('{}'::uuid[] || %I) as id from old_rows) as held
      where id is not null group by id
    ), locked as (
      select id, times from media join dropped using (id) order by id for no key update of media
    )
    update media set
      reference_count = reference_count - times,
      discard_at = case when reference_count = times then timestamptz 'epoch' end
    from locked where media.id = locked.id
  $sql$, tg_argv[0]);
  return null;
end $$;

-- Declares that a uuid or uuid[] column refers to media. Files then last exactly as long as some row
-- refers to them, however that row is written or deleted, cascades included.
create procedure track_media(holder regclass, holding_column name) language plpgsql as $$
declare
  holds text := format('cardinality(array_remove(''{}''::uuid[] || %%s.%I, null)) > 0', holding_column);
  template text := 'create trigger %I after %s on %s for each row when (%s) execute function count_media_references(%L)';
begin
  execute format(template, holding_column || '_added', 'insert', holder, format(holds, 'new'), holding_column);
  execute format('create trigger %I after delete on %s referencing old table as old_rows execute function drop_media_references(%L)',
    holding_column || '_dropped', holder, holding_column);
  execute format(template, holding_column || '_changed', 'update', holder,
    format('old.%1$I is distinct from new.%1$I', holding_column), holding_column);
end $$;

call track_media('users', 'avatar_id');

create function revoke_media_of_user() returns trigger language plpgsql as $$
begin
  perform revoke_media(array(select id from media where uploader_id = new.id));
  return null;
end $$;
create trigger user_hidden after update on users for each row
when ((new.suspended or new.deletion_requested) and not (old.suspended or old.deletion_requested))
execute function revoke_media_of_user();
