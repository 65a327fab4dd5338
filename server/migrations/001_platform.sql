create extension if not exists pg_trgm;
create extension if not exists btree_gin;

create table installation (
  singleton boolean primary key default true check (singleton),
  deployment boolean not null,
  secret bytea not null,
  clock_offset_ms bigint not null
);

create table allowances (
  key text primary key,
  uses integer not null,
  resets_at timestamptz not null
);
create index on allowances (resets_at);

create table idempotency_keys (
  auth_id uuid not null,
  key text not null,
  fingerprint text not null,
  reply text,
  expires_at timestamptz not null,
  primary key (auth_id, key)
);
create index on idempotency_keys (expires_at);

-- Socket.IO's adapter passes large events between servers through this table.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

-- Text as it is searched: lower case, without accents, strokes through letters or the curly apostrophes that
-- phones type. Kana keep their voicing marks. Every item that is written comes through here, and most are ASCII.
create function fold(text) returns text language plpgsql immutable strict parallel safe as $$
begin
  if octet_length($1) = length($1) then return lower($1); end if;
  return normalize(replace(
    translate(regexp_replace(lower(normalize($1, nfkd)), '[\u0300-\u036f]', '', 'g'), 'øłđıς’‘', 'oldiσ'''''), 'ß', 'ss'
  ), nfc);
end $$;
