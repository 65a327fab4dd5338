-- There are only 128 sets of interests, so suggestions look people up by the closest sets.
create function interest_set(interests text[]) returns text language sql immutable parallel safe
return (select coalesce(string_agg(interest, ',' order by interest collate "C"), '') from unnest(interests) as interest);
create index users_by_interests on users (interest_set(interests), id);

create index collections_public_by_kind on collections (category, id) where visibility = 'community' and trashed_at is null;
create index on collection_follows (created_at);

-- The words of folded text: runs of letters, numbers without their leading zeros, and single CJK characters.
-- A word index reads only what matches, where a trigram index reads every row that shares three letters.
create function search_words(text) returns tsvector language sql immutable strict parallel safe cost 2000
return array_to_tsvector(array(
  select left(word[1], 40) from regexp_matches($1, '[a-z\u00c0-\u167f\u1681-\u1fff]+|[1-9][0-9]*|[\u3040-\ud7ff]', 'g') as word
));
create index items_by_word on items using gin (search_words(search_text)) with (gin_pending_list_limit = 256);
create index collections_by_word on collections using gin (search_words(fold(name || ' ' || description))) with (fastupdate = off);
create index users_by_word on users using gin (search_words(fold(handle || ' ' || display_name || ' ' || bio))) with (fastupdate = off);
