-- There are only 128 sets of interests, so suggestions look people up by the closest sets.
create function interest_set(interests text[]) returns text language sql immutable parallel safe
return (select coalesce(string_agg(interest, ',' order by interest collate "C"), '') from unnest(interests) as interest);
create index users_by_interests on users (interest_set(interests), id);

create index collections_public_by_kind on collections (category, id) where visibility = 'community' and trashed_at is null;
create index on collection_follows (created_at);
