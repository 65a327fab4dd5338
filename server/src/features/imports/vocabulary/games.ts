export const GAMES = { magic: 'Magic: The Gathering', pokemon: 'Pokémon' } as const;

/** As they appear in the names of files. */
const GAME_WORDS: readonly (readonly [string, RegExp])[] = [
  [GAMES.pokemon, /\bpok[eé]mon(?: tcg)?\b/i],
  [GAMES.magic, /\b(?:mtg|magic:? the gathering)\b|^magic\b/i],
  ['Yu-Gi-Oh!', /\byu.?gi.?oh\b!?/i],
  ...['Lorcana', 'One Piece', 'Digimon', 'Baseball', 'Basketball', 'Football', 'Hockey', 'Soccer'].map(
    (game) => [game, new RegExp(`\\b${game}\\b`, 'i')] as const,
  ),
];

/** "Pokemon 151" is the set 151 of Pokémon. */
export function withGameApart(name: string): { name: string; game?: string } {
  const [game, words] = GAME_WORDS.find(([, pattern]) => pattern.test(name)) ?? [];
  return words
    ? {
        game,
        name:
          name
            .replace(words, '')
            .replace(/\s+/g, ' ')
            .replace(/^[ :-]+|[ :-]+$/g, '') || name,
      }
    : { name };
}
