-- Set while an alert waits to be mailed. After a try, it is when to try again.
alter table notifications
  add mail_at timestamptz,
  add mail_tries integer not null default 0;
create index on notifications (mail_at) where mail_at is not null;

create table mail_settings (
  user_id uuid primary key references users on delete cascade,
  alerts boolean not null default true,
  -- When the next weekly digest is due. Null while it is off.
  digest_at timestamptz,
  -- It holds what came after this.
  digest_since timestamptz not null default 'epoch'
);
create index on mail_settings (digest_at) where digest_at is not null;

-- Written in local mode only.
create table outbox_mail (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  address text not null,
  subject text not null,
  text text not null
);
create index on outbox_mail (user_id, id);
