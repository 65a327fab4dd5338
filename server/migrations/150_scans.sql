-- One row for each photo on a collector's items. A bought item shares the seller's photo, hence the owner in the key.
create table fingerprints (
  media_id uuid not null references media on delete cascade,
  owner_id uuid not null references users on delete cascade,
  -- Set until the photo has been read.
  due_at timestamptz,
  -- Rises with each photo read, so that a server can bring its copy of the layouts up to date.
  serial bigint,
  layouts bytea,
  detail bytea,
  primary key (media_id, owner_id)
);
alter table fingerprints alter detail set storage external;
create sequence fingerprint_serial owned by fingerprints.serial;
create index on fingerprints (owner_id, serial);
create index on fingerprints (due_at) where due_at is not null;

create function queue_fingerprints() returns trigger language plpgsql as $$
begin
  insert into fingerprints (media_id, owner_id, due_at)
  select unnest(new.photo_ids), new.owner_id, new.updated_at + interval '2 seconds'
  on conflict do nothing;
  return null;
end $$;
create trigger queue_added_photos after insert on items for each row
when (new.photo_ids <> '{}') execute function queue_fingerprints();
create trigger queue_changed_photos after update of photo_ids on items for each row
when (old.photo_ids <> new.photo_ids) execute function queue_fingerprints();
