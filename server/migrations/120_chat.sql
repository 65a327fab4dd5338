create table conversations (
  id uuid primary key,
  first_id uuid not null references users on delete cascade,
  second_id uuid not null references users on delete cascade,
  last_message_id uuid,
  last_message_at timestamptz,
  unique (first_id, second_id),
  check (first_id < second_id)
);
create index on conversations (second_id);

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  sender_id uuid not null references users on delete cascade,
  recipient_id uuid not null references users on delete cascade,
  client_id text not null,
  text text not null,
  image_id uuid,
  -- A card is looked up for each viewer, so nothing of it is copied here.
  card_kind text check (card_kind in ('listing', 'item', 'collection')),
  card_id uuid,
  link_key text,
  read boolean not null default false,
  sent_at timestamptz not null,
  unique (sender_id, client_id),
  check ((card_kind is null) = (card_id is null))
);
create index on messages (conversation_id, id);
create index on messages (recipient_id, read, conversation_id);
call track_media('messages', 'image_id');
