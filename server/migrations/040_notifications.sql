create table notifications (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  -- The person whom the text names, so that it goes when they do.
  actor_id uuid references users on delete cascade,
  kind text not null,
  ref_id uuid not null,
  text text not null,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, id);
create index on notifications (user_id, kind, ref_id) where not read;
create index on notifications (actor_id);

create table muted_notifications (
  user_id uuid not null references users on delete cascade,
  kind text not null,
  primary key (user_id, kind)
);
