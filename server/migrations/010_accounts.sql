-- An address that signs in. An account has at most one of each channel.
create table logins (
  address text primary key,
  channel text not null check (channel in ('email', 'phone')),
  auth_id uuid not null,
  unique (auth_id, channel)
);

create table sign_in_codes (
  address_hash text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);
create index on sign_in_codes (expires_at);

create table sessions (
  id uuid primary key,
  token_hash text not null unique,
  auth_id uuid not null,
  created_at timestamptz not null
);
create index on sessions (auth_id);

create table users (
  id uuid primary key,
  auth_id uuid not null unique,
  handle text not null,
  display_name text not null,
  bio text not null default '',
  avatar_id uuid,
  interests text[] not null default '{}',
  role text not null default 'user' check (role in ('user', 'moderator')),
  payout_account_id text unique,
  payouts_enabled boolean not null default false,
  suspended boolean not null default false,
  deletion_requested boolean not null default false,
  indexable boolean not null default false,
  created_at timestamptz not null
);
create unique index users_handle_key on users (lower(handle));
create index users_hidden on users (id) where suspended or deletion_requested;
