drop index reports_one_open;
create index reports_of_target on reports (target_id) where status = 'open';

-- An open report now keeps its files. Those that are gone already cannot be counted.
update reports set media_ids = array(
  select id from unnest(media_ids) with ordinality as shown (id, place)
  where status = 'open' and exists (select from media where media.id = shown.id) order by place
);
update media set reference_count = reference_count + held.times, discard_at = null, epoch = epoch + (reference_count = 0)::int
from (select id, count(*) as times from (select unnest(media_ids) as id from reports) as shown group by id) as held
where media.id = held.id;
call track_media('reports', 'media_ids');
create index on reports using gin (media_ids);

-- Once only reports hold a file, the URLs that others were given end, as they would have with the file.
create function seal_evidence() returns trigger language plpgsql as $$
begin
  if new.reference_count = (select count(*) from reports where media_ids @> array[new.id]) then
    new.epoch := new.epoch + 1;
  end if;
  return new;
end $$;
create trigger evidence_sealed before update of reference_count on media for each row
when (new.reference_count > 0 and new.reference_count < old.reference_count) execute function seal_evidence();

-- What a suspended person is told.
create table suspension_notices (
  user_id uuid primary key references users on delete cascade,
  about text not null,
  reason text not null,
  created_at timestamptz not null
);
