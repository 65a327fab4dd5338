-- What a photo or a video takes in the store, with all its sizes.
alter table media add column bytes bigint not null default 0;
-- Earlier files were never measured, so they count as typical ones.
update media set bytes = 500000 * coalesce(ceil(duration_s), 1);

create table storage_use (
  user_id uuid primary key references users on delete cascade,
  bytes bigint not null
);
insert into storage_use select uploader_id, sum(bytes) from media where uploader_id is not null group by 1;

create function add_storage_use() returns trigger language plpgsql as $$
begin
  insert into storage_use values (new.uploader_id, new.bytes - coalesce(old.bytes, 0))
  on conflict (user_id) do update set bytes = storage_use.bytes + excluded.bytes;
  return null;
end $$;
create trigger storage_added after insert or update of bytes on media for each row
when (new.uploader_id is not null) execute function add_storage_use();

-- Deferred, so that an upload never waits while a sweep removes the same person's files.
create function free_storage_use() returns trigger language plpgsql as $$
begin
  update storage_use set bytes = bytes - old.bytes where user_id = old.uploader_id;
  return null;
end $$;
create constraint trigger storage_freed after delete on media deferrable initially deferred
for each row execute function free_storage_use();
