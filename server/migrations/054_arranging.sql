-- What each bulk action or merge changed, so that it can be undone.
create table bulk_actions (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  description text not null,
  -- The collections that items left, each with the audience that it had.
  sources json not null,
  merge json,
  undone boolean not null default false,
  created_at timestamptz not null
);
create index on bulk_actions (owner_id, id);
create index on bulk_actions (created_at);

create table bulk_batches (
  action_id uuid not null references bulk_actions on delete cascade,
  position integer not null,
  changes json not null,
  primary key (action_id, position)
);

create index items_in_trash on items (owner_id, trashed_at, id) where trashed_at is not null;

-- True while a collection is in the trash because it was merged into another.
alter table collections add merged boolean not null default false;

-- An item that was on its way in during a merge is refused, or it would end in the trash unseen.
create function refuse_late_items() returns trigger language plpgsql as $$
begin
  raise foreign_key_violation using message = 'the collection was merged into another';
end $$;
create trigger merged_stays_empty after update on collections for each row
when (new.merged and new.item_count > old.item_count) execute function refuse_late_items();
