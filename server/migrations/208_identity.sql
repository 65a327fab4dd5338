-- The twins of domain/src/collections/identity_keys.ts and identity.ts, which explain them. A test holds them alike.
-- They are PL/pgSQL so that a statement which writes one item does not plan their bodies again.
create function squash(folded text) returns text language sql immutable strict parallel safe
return left(regexp_replace(folded, '[^a-z0-9\u00c0-\u1fff\u2070-\u2fff\u3040-\u30fa\u30fc-\U0010ffff]+', '', 'g'), 200);

create function set_key(name text) returns text language plpgsql immutable strict parallel safe as $$
declare
  dated constant text := '(?<![a-z0-9])(?:18[5-9]|19[0-9]|20[0-4])[0-9](?:[-/][0-9]{2,4})?(?![a-z0-9])';
  trimmed text := fold(name);
  rest text;
begin
  -- Looking around is slow, so a plain pattern goes first.
  if trimmed ~ '^(pokemon|mtg|magic|funko|pop!|the)|[:(-]| and |base.set|151' then
    trimmed := regexp_replace(trimmed,
      '^(pokemon( tcg)?|mtg|magic:? the gathering|(funko )?pop!|funko( pop)?|the)[ :-]+(?=[^ :-])'
      '|^(sv|swsh|sm|xy|bw|me)[0-9]*(: *| - )(?=.)| and |\((unlimited|shadowless|1st edition)[^)]*\)|(?<=base)[ -]set'
      '|scarlet (&|and) violet(?=[ :-]+151)', ' ', 'g');
  end if;
  if trimmed ~ '[0-9]{4}' and trimmed ~ dated then
    rest := squash(regexp_replace(trimmed, dated, ''));
    if rest <> '' then return rest || '@' || left(substring(trimmed from dated), 4); end if;
  end if;
  return squash(trimmed);
end $$;

create function piece_number(details jsonb, title text) returns text language plpgsql immutable strict parallel safe as $$
declare
  written text := coalesce(
    details ->> 'number', regexp_replace(details ->> 'issue', '(?<=[0-9])[A-Za-z]$', ''), details ->> 'boxNumber',
    substring(title from '# ?([A-Za-z]*[0-9][^ ]*)'), '');
begin
  if written ~ '^([1-9][0-9]{0,8})?$' then return written; end if;
  return left(regexp_replace(
    regexp_replace(fold(written), '^ *(#|no[. ])|(?!(?<=^#?1)/2$)/ *[a-z]*[0-9]+ *$|(?<=[a-z])-| ', '', 'g'),
    '(?<![0-9.])0+(?=[0-9])', '', 'g'), 200);
end $$;

create function name_key(title text) returns text language plpgsql immutable strict parallel safe as $$
declare
  folded text := fold(title);
begin
  if folded ~ '^[a-z0-9 ]*$' and not starts_with(folded, 'the ') then return left(replace(folded, ' ', ''), 200); end if;
  return squash(regexp_replace(translate(folded, '♀♂', 'fm'),
    '^the |(?<=.)\([^)]*\)|(?<=.)\[[^\]]*\]|# ?[a-z]*[0-9][^ ]*| // .*', '', 'g'));
end $$;

-- Unlike its twin's key, this is "normal" for a piece that names no variant.
create function piece_variant(details jsonb, title text) returns text language plpgsql immutable strict parallel safe as $$
declare
  variant text := squash(fold(coalesce(
    details ->> 'variant', substring(title from '.\[([^\]]*)\]'), substring(details ->> 'issue' from '[0-9]([B-Zb-z])$'))));
begin
  variant := regexp_replace(variant, 'holofoil|holographic|foil', 'holo', 'g');
  variant := regexp_replace(variant, '^(rh|revholo|reverse|holoreverse)$', 'reverseholo');
  variant := regexp_replace(variant, '(first|1st)ed(ition)?', '1stedition');
  return coalesce(nullif(regexp_replace(variant, 'nonholo|normal|standard|regular|unlimited|^base$', '', 'g'), ''), 'normal');
end $$;

-- And this is "en" for one that names no language.
create function piece_language(details jsonb) returns text language plpgsql immutable strict parallel safe as $$
declare
  plain text := coalesce(squash(fold(details ->> 'language')), '');
begin
  return case
    when plain in ('', 'english', 'eng') then 'en'
    when plain in ('german', 'deutsch', 'ger', 'deu') then 'de'
    when plain in ('french', 'francais', 'fra', 'fre') then 'fr'
    when plain in ('spanish', 'espanol', 'spa', 'sp') then 'es'
    when plain in ('italian', 'italiano', 'ita') then 'it'
    when plain in ('portuguese', 'portugues', 'por') then 'pt'
    when plain in ('dutch', 'nederlands') then 'nl'
    when plain in ('russian', 'rus') then 'ru'
    when plain in ('japanese', 'jp', 'jpn', 'jap', '日本語') then 'ja'
    when plain in ('korean', 'kr', 'kor') then 'ko'
    when plain in ('simplifiedchinese', 'chinesesimplified', 'chineses', 'zhcn', 'cs') then 'zhs'
    when plain in ('traditionalchinese', 'chinesetraditional', 'chineset', 'zhtw', 'ct') then 'zht'
    else plain end;
end $$;

create function piece_game(details jsonb) returns text language plpgsql immutable strict parallel safe as $$
declare
  game text := regexp_replace(squash(fold(details ->> 'game')), '^disney(?=.)|thegathering|(tcg|ccg|(trading)?card(game|s)?)$', '', 'g');
begin
  return case game when 'mtg' then 'magic' else coalesce(game, '') end;
end $$;

create function names_agree(a text, b text) returns boolean language sql immutable parallel safe
return a = b or strpos(a, b) > 0 or strpos(b, a) > 0
  or (left(a, 2) = left(b, 2) and right(a, 3) = right(b, 3) and abs(length(a) - length(b)) <= 3);

create function may_be_translated(language text, game text, piece_set text) returns boolean language sql immutable parallel safe
return language not in ('', 'en') and piece_set <> '' and (piece_set !~ '^[a-z].{0,2}$' or game <> '');

create function title_repeats_set(title text, piece_set text) returns boolean language sql immutable parallel safe
return split_part(set_key(split_part(title, '#', 1)), '@', 1) = split_part(piece_set, '@', 1);

create type printing as (piece_set text, title text, year integer, details jsonb);

-- The rest of `compareIdentities`, for two items of one kind whose set, number and name agree.
create function same_printing(category text, a printing, b printing) returns boolean language plpgsql immutable parallel safe as $$
declare
  a_dated integer := nullif(split_part(a.piece_set, '@', 2), '');
  b_dated integer := nullif(split_part(b.piece_set, '@', 2), '');
  aside constant text := '\(([^)]*)\)';
begin
  return case
      when a.piece_set <> b.piece_set and split_part(a.piece_set, '@', 1) = split_part(b.piece_set, '@', 1)
        then coalesce(coalesce(a_dated, a.year) = coalesce(b_dated, b.year), false)
      else a_dated is not null or coalesce(abs(a.year - b.year) <= (category = 'comics')::integer, true) end
    and ((a.details, a.title) = (b.details, b.title) or (
      piece_variant(a.details, a.title) = piece_variant(b.details, b.title)
      and piece_language(a.details) = piece_language(b.details)
      and (piece_game(a.details) in ('', piece_game(b.details)) or piece_game(b.details) = '')
      and coalesce(name_key(substring(a.title from aside)), '') = coalesce(name_key(substring(b.title from aside)), '')));
end $$;

-- What a piece is looked up by. Its variant, language and game are read from the few rows that these find.
alter table items
  add piece_set text collate "C" not null generated always as (
    coalesce(set_key(coalesce(details ->> 'set', details ->> 'series', details ->> 'line')), '')) stored,
  add piece_number text collate "C" not null generated always as (piece_number(details, title)) stored,
  add piece_name text collate "C" not null generated always as (name_key(title)) stored;

-- Each serves both "do I own it?" and "who has it?".
create index items_by_piece on items (piece_set, piece_number, owner_id) where trashed_at is null and quantity > 0 and piece_set <> '';
-- The last test is always true. It keeps a planner with no statistics from reading this whole index for a number.
create index items_by_name on items (piece_name, owner_id, piece_number) where trashed_at is null and quantity > 0 and piece_name is not null;
