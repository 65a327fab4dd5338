create table deletion_requests (
  user_id uuid primary key references users on delete cascade,
  requested_at timestamptz not null,
  purge_at timestamptz not null
);
create index on deletion_requests (purge_at);
