create index on set_stamps (piece_set, collection_id);
