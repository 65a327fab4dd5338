create table stories (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  media_id uuid not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on stories (author_id, id);
create index on stories (expires_at);
call track_media('stories', 'media_id');

create table story_views (
  story_id uuid not null references stories on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (story_id, user_id)
);
create index on story_views (user_id);
