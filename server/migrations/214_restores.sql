-- Where the files are kept. Null until a server has looked.
alter table installation add column store jsonb;

-- Whether the file store has its record of the request, by which a restore honours it.
alter table deletion_requests add column recorded boolean not null default false;
create index on deletion_requests (user_id) where not recorded;
