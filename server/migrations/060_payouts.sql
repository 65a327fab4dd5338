-- Outlives its user, because a payout can still be owed.
create table payout_accounts (
  user_id uuid primary key,
  account_id text not null unique,
  country text not null,
  created_at timestamptz not null
);

-- The state of the payment stand-in. Empty in a deployment.
create table test_processor_objects (
  id text primary key,
  kind text not null,
  -- What it is listed by: a transfer's group, or the payment of a refund or a dispute.
  parent text,
  body jsonb not null
);
create index on test_processor_objects (kind, parent);
