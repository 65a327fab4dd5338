import { identityOf, mayBeTranslated, namesAgree } from '@vitrine/domain/collections/identity';
import { LANGUAGE_CODES, nameKey } from '@vitrine/domain/collections/identity_keys';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDatabase, query } from '../support/server.ts';

const spelling = (words) =>
  fc
    .array(fc.constantFrom(...words.split('|'), ...' |  |-|/|#|(|)|[|]|.|:|é|ß|リザ|・|😀'.split('|')), {
      minLength: 1,
      maxLength: 5,
    })
    .map((parts) => parts.join(''));
const number = spelling('0|00|1|2|4|102|A|b|TG|No.|no |1/2');
const title = spelling('The |Reef|King|Tides|Base Set|#4|# SV01| // |♀|(Gold)|[Foil]|1987');
const details = fc.record(
  {
    set: spelling(
      'Pokemon |Pokémon TCG|The |SV|SV03: |XY - |Pop! |Funko |Scarlet & Violet 151|Tides|Base Set| and |1987|2023-24|2099|(Unlimited)',
    ),
    number,
    issue: number,
    variant: spelling('Holo|foil|Non|Reverse|RH|1st Ed|First Edition|Normal|Base|Unlimited'),
    language: fc.constantFrom(...LANGUAGE_CODES.keys(), 'Français', 'zh-TW', 'Welsh'),
    game: spelling('MTG|Magic|The Gathering|Pokémon|TCG|Cards|Trading Card Game|Disney'),
  },
  { requiredKeys: [] },
);

test('the database reads an identity exactly as the domain does', async () => {
  const pieces = await fc.sample(fc.record({ title, other: title, details }), { seed: 15, numRuns: 4000 });
  const stored = await query(
    await createDatabase(),
    `select piece_game(details) as game, keys.*, piece_variant(details, title) as variant, piece_language(details) as language,
       case when keys.set <> '' and number <> '' and title_repeats_set(title, keys.set) then '' else name_key(title) end as name,
       names_agree(name_key(title), name_key(other)) as agree,
       may_be_translated(piece_language(details), piece_game(details), keys.set) as translated
     from jsonb_to_recordset($1) as piece (title text, other text, details jsonb),
       lateral (select coalesce(set_key(details ->> 'set'), '') as set, piece_number(details, title) as number) keys`,
    [JSON.stringify(pieces)],
  );
  for (const [at, piece] of pieces.entries()) {
    const { game, set, number, name, variant, language } = identityOf(piece);
    expect({ piece, ...stored[at] }).toEqual({
      ...{ piece, game, set, number, name },
      variant: variant || 'normal',
      language: language || 'en',
      translated: mayBeTranslated(identityOf(piece)),
      agree: namesAgree(nameKey(piece.title), nameKey(piece.other)),
    });
  }
});
