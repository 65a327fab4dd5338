-- When it was delivered or refunded. The days to review it count from then.
alter table orders add closed_at timestamptz;
update orders set closed_at = least(paid_at + interval '14 days', now()) where status in ('delivered', 'refunded');

create table reviews (
  id uuid primary key,
  -- The order or, for both parcels of a trade, the offer.
  deal_id uuid not null,
  author_id uuid not null references users on delete cascade,
  subject_id uuid not null references users on delete cascade,
  author_side text not null check (author_side in ('buyer', 'seller')),
  swap boolean not null,
  rating integer not null check (rating between 1 and 5),
  text text not null,
  -- Empty once a moderator has removed it, so that there is no second.
  reply text,
  removed boolean not null default false,
  created_at timestamptz not null,
  unique (deal_id, author_id)
);
create index on reviews (subject_id, id);
create index on reviews (author_id);
call erase_replies_with('reviews');

alter table shops add ships_from text, add ships_to text[] not null default '{}';
