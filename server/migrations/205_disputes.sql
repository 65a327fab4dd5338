alter table orders
  drop constraint orders_chargeback_check,
  add constraint orders_chargeback_check check (chargeback in ('inquiry', 'open', 'part_open', 'won', 'lost', 'part_lost')),
  add part_disputed_cents integer not null default 0;

-- The last payout to the seller's bank whose failure they were told of.
alter table payout_accounts add failed_payout_id text;
