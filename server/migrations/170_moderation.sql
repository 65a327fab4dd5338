create table reports (
  id uuid primary key,
  reporter_id uuid not null references users on delete cascade,
  target_kind text not null,
  target_id uuid not null,
  author_id uuid not null references users on delete cascade,
  reason text not null,
  -- What the reporter saw, so that an edit hides nothing and later private changes stay private.
  title text not null,
  text text not null,
  -- Not tracked: a report keeps no file past its deletion or expiry.
  media_ids uuid[] not null,
  status text not null check (status in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null
);
create unique index reports_one_open on reports (target_id, target_kind, reporter_id) where status = 'open';
create index reports_open on reports (id) where status = 'open';
create index on reports (reporter_id);
create index on reports (author_id);

-- It names people only by reference, so an entry outlasts them without keeping anything of theirs.
create table moderation_actions (
  id uuid primary key,
  moderator_id uuid references users on delete set null,
  subject_id uuid references users on delete set null,
  action text not null check (action in ('dismiss', 'remove', 'suspend', 'lift', 'refund', 'release')),
  target_kind text not null,
  report_id uuid references reports on delete set null,
  order_id uuid references orders on delete set null,
  created_at timestamptz not null
);
create index on moderation_actions (moderator_id);
create index on moderation_actions (subject_id);
create index on moderation_actions (report_id);
