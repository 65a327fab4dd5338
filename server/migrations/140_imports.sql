create table imports (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  file_name text not null,
  file_bytes bigint not null,
  status text not null check (status in ('preview', 'running', 'done', 'failed')),
  choices json not null default '{}',
  preview json not null,
  -- Set when it starts: the stored plan, where each of its batches ends, and the collections that it writes to.
  plan jsonb,
  batches_done integer not null default 0,
  failures integer not null default 0,
  imported integer not null default 0,
  pieces bigint not null default 0,
  photos_lost integer not null default 0,
  undone boolean not null default false,
  -- While it runs, when its next batch is due.
  due_at timestamptz,
  discard_at timestamptz not null,
  created_at timestamptz not null
);
create index on imports (owner_id, id);
create index on imports (due_at) where due_at is not null;
create index on imports (discard_at);

-- What each batch did, so that it can be undone.
create table import_batches (
  import_id uuid not null references imports on delete cascade,
  position integer not null,
  added_ids uuid[] not null,
  replaced json not null,
  applied_at timestamptz not null,
  primary key (import_id, position)
);
