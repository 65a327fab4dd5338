-- An order's own copy of what was advertised. It outlives the listing and the item.
create table order_lines (
  order_id uuid not null references orders on delete cascade,
  position integer not null,
  item_id uuid not null,
  -- The listing that was bought, or that an accepted offer took over.
  listing_id uuid,
  facts jsonb not null,
  photo_ids uuid[] not null,
  quantity integer not null check (quantity > 0),
  -- For all the line's pieces.
  price_cents integer not null,
  -- The listing's own fee, from which the parcel's postage was worked out.
  shipping_cents integer not null,
  -- Set when the seller could not find it: its price, and the postage that it added.
  refund_cents integer,
  added_item_id uuid references items on delete set null,
  primary key (order_id, position)
);
create index on order_lines (item_id);
create index on order_lines (added_item_id) where added_item_id is not null;
call track_media('order_lines', 'photo_ids');

insert into order_lines (order_id, position, item_id, listing_id, facts, photo_ids, quantity, price_cents, shipping_cents, added_item_id)
select id, 0, item_id, listing_id, facts, photo_ids, 1, item_cents, shipping_cents, added_item_id from orders;

alter table orders
  add title text,
  add offer_id uuid,
  -- The parcel that goes the other way in a trade.
  add partner_id uuid,
  add partner_shipped boolean not null default false,
  add further_piece_cents integer,
  add line_refund_cents integer not null default 0,
  -- What the processor's refunds are brought up to: those of its lines, on top of any made before them.
  add refund_due_cents integer not null default 0,
  -- When the seller's days to ship began to count. Null unless it is paid and unshipped.
  add unshipped_since timestamptz,
  add reminders integer not null default 0,
  add shipped_in_dispute boolean not null default false,
  -- The refund was the seller's doing.
  add seller_at_fault boolean not null default false,
  -- A moderator found that the seller took the other parcel of a trade and sent none.
  add defaulted boolean not null default false,
  alter listing_type drop not null,
  add check ((listing_type is null) <> (offer_id is null));

update orders set title = facts ->> 'title', photo_ids = '{}',
  seller_at_fault = status = 'refunded' and chargeback is null and (tracking is null or dispute_reason is not null);

-- The days to ship count from the upgrade.
update orders set (unshipped_since, check_at) = (
  select moment, moment from (
    select now() + coalesce((select clock_offset_ms from installation), 0) * interval '1 millisecond' as moment
  ) upgrade)
where status in ('paid', 'disputed') and tracking is null;

drop trigger photo_ids_added on orders;
drop trigger photo_ids_changed on orders;
drop trigger photo_ids_dropped on orders;
alter table orders
  alter title set not null,
  drop listing_id, drop item_id, drop facts, drop photo_ids, drop added_item_id;
create index on orders (offer_id) where offer_id is not null;

create table order_notes (
  id uuid primary key,
  order_id uuid not null references orders on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  created_at timestamptz not null
);
create index on order_notes (order_id, id);
create index on order_notes (author_id);
call erase_replies_with('order_notes');
