create table comments (
  id uuid primary key,
  item_id uuid references items on delete cascade,
  collection_id uuid references collections on delete cascade,
  post_id uuid references posts on delete cascade,
  -- Whose item, collection or post it is.
  owner_id uuid not null references users on delete cascade,
  author_id uuid not null references users on delete cascade,
  parent_id uuid references comments on delete cascade,
  thread_id uuid not null generated always as (coalesce(parent_id, id)) stored,
  text text not null,
  mentioned_ids uuid[] not null,
  -- The key that let its author in, with which they are told of answers until it is renewed.
  link_key text,
  created_at timestamptz not null,
  check (num_nonnulls(item_id, collection_id, post_id) = 1)
);
create index on comments (item_id, thread_id, id) where item_id is not null;
create index on comments (collection_id, thread_id, id) where collection_id is not null;
create index on comments (post_id, thread_id, id) where post_id is not null;
create index on comments (parent_id) where parent_id is not null;
create index on comments (author_id);
create index on comments (owner_id);
call erase_replies_with('comments');

create table closed_comments (
  item_id uuid unique references items on delete cascade,
  collection_id uuid unique references collections on delete cascade,
  post_id uuid unique references posts on delete cascade,
  check (num_nonnulls(item_id, collection_id, post_id) = 1)
);

-- Reactions of one kind to one subject share an alert until it is read. It has no text, and is worded when read.
alter table notifications
  -- Unlike the id, it stays as the alert moves up the list.
  add group_id uuid unique,
  add subject text check (subject in ('item', 'collection', 'post')),
  add link_key text;
create unique index notifications_open_group on notifications (user_id, kind, ref_id) where group_id is not null and not read;

create table notification_actors (
  id uuid primary key,
  group_id uuid not null references notifications (group_id) on delete cascade,
  actor_id uuid not null references users on delete cascade,
  subject_id uuid not null,
  comment_id uuid references comments on delete cascade
);
create index on notification_actors (group_id, id);
create index on notification_actors (actor_id, subject_id);
create index on notification_actors (comment_id) where comment_id is not null;
