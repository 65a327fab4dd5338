create table lives (
  id uuid primary key,
  host_id uuid not null references users on delete cascade,
  title text not null,
  status text not null check (status in ('live', 'ended')),
  source text not null check (source in ('camera', 'test_clip')),
  viewer_peak integer not null default 0,
  started_at timestamptz not null,
  -- The host's socket keeps putting this off. The live ends when it passes.
  absent_at timestamptz not null
);
create index on lives (host_id);
create unique index one_live_per_host on lives (host_id) where status = 'live';
create index on lives (absent_at) where status = 'live';

create table live_viewers (
  live_id uuid not null references lives on delete cascade,
  user_id uuid not null references users on delete cascade,
  absent_at timestamptz not null,
  primary key (live_id, user_id)
);
create index on live_viewers (user_id);
create index on live_viewers (absent_at);
