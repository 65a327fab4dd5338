-- Indexing their words again was half the cost of trashing items. The Trash is searched through items_in_trash.
drop index items_public_words, items_private_words, items_by_word;
create index items_public_words on items using gin (owner_id, search_text gin_trgm_ops)
  with (gin_pending_list_limit = 256) where trashed_at is null;
create index items_private_words on items using gin (owner_id, private_text gin_trgm_ops)
  with (gin_pending_list_limit = 256) where private_text <> '' and trashed_at is null;
create index items_by_word on items using gin (search_words(search_text))
  with (gin_pending_list_limit = 256) where trashed_at is null;
