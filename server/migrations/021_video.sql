alter table media
  add column duration_s double precision,
  -- The media type of a video as it was uploaded. Its compressed copy is always MP4.
  add column video_type text,
  add column compressed boolean not null default false,
  -- The original outlasts compression for a while, because someone may be playing it.
  add column drop_original_at timestamptz;
create index on media (drop_original_at) where drop_original_at is not null;
