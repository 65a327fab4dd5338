create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  caption text not null,
  media_ids uuid[] not null,
  -- Tags are looked up for each viewer, so one whose item is gone or hidden drops out.
  tagged_item_ids uuid[] not null,
  tagged_collection_id uuid,
  created_at timestamptz not null
);
create index on posts (author_id, id);
call track_media('posts', 'media_ids');

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (post_id, user_id)
);
create index on post_likes (user_id);
