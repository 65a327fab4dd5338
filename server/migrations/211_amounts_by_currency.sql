-- Amounts sort within their currency: "JPY00000050000" is nowhere near "USD00000040000".
create function amount_key(private jsonb, cents bigint) returns text language sql immutable parallel safe
return coalesce(private ->> 'currency', 'XXX') || lpad(cents::text, 11, '0');

drop index items_by_paid, items_by_value;
create index items_by_paid on items (collection_id, (amount_key(private, paid_key) collate "C"), id)
  where trashed_at is null and quantity > 0;
create index items_by_value on items (collection_id, (amount_key(private, value_key) collate "C"), id)
  where trashed_at is null and quantity > 0;
