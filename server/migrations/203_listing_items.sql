alter table listings alter item_id set not null;
