-- An item has rows here once its value has changed. Until then its one value is the one that it was added with.
create table item_values (
  item_id uuid not null references items on delete cascade,
  position bigint generated always as identity,
  noted_at timestamptz not null,
  -- The day that a price export names. Without it, the day is that of noted_at, where the owner is.
  as_of date,
  -- Both are null where the value was cleared.
  value_cents bigint,
  currency text,
  -- The import that brought it, so that undoing the import takes it away.
  source_id uuid,
  primary key (item_id, position)
);
create index on item_values (source_id) where source_id is not null;

create function note_item_value() returns trigger language plpgsql as $$
declare
  latest item_values;
  cents bigint := new.private ->> 'valueCents';
  code text := case when cents is not null then new.private ->> 'currency' end;
begin
  select * into latest from item_values where item_id = new.id
  order by coalesce(as_of, (noted_at at time zone 'UTC')::date) desc, position desc limit 1;
  if found and (latest.value_cents, latest.currency) is not distinct from (cents, code) then return null; end if;
  if not found and old.private ? 'valueCents' then
    insert into item_values (item_id, noted_at, value_cents, currency)
    values (old.id, old.created_at, (old.private ->> 'valueCents')::bigint, old.private ->> 'currency');
  end if;
  insert into item_values (item_id, noted_at, value_cents, currency) values (new.id, new.updated_at, cents, code);
  return null;
end $$;
create trigger value_changed after update of private on items for each row
when (
  old.private -> 'valueCents' is distinct from new.private -> 'valueCents'
  or (new.private ? 'valueCents' and old.private -> 'currency' is distinct from new.private -> 'currency')
) execute function note_item_value();
