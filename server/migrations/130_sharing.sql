create table item_likes (
  item_id uuid not null references items on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (item_id, user_id)
);
create index on item_likes (user_id);

create table item_rarity_votes (
  item_id uuid not null references items on delete cascade,
  user_id uuid not null references users on delete cascade,
  rarity text not null check (rarity in ('common', 'uncommon', 'rare', 'grail')),
  primary key (item_id, user_id)
);
create index on item_rarity_votes (user_id);
