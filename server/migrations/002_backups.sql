-- Files whose removal waits, because a backup that may need them is being made.
create table postponed_removals (
  id uuid primary key,
  path text not null,
  is_folder boolean not null
);

-- The unfinished jobs of a restored backup, until a server puts them back in the queue.
create table restored_jobs (
  id uuid primary key,
  name text not null,
  payload jsonb not null
);
