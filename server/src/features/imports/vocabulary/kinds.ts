import type { Category } from '@vitrine/domain/core/categories';
import { anyOf, meanings } from './words.ts';

/** Headers that only one kind of collection has. */
export const KIND_HEADERS = meanings<Category>({
  trading_cards: `card, card name, card number, card #, card no, card condition, card set, collector number, set code, edition code,
    foil, is foil, foiling, holo, reverse holo, rarity, printing, scryfall id, multiverse id, tcgplayer id, mana cost, hp, tradelist count, parallel, rookie,
    rc, expansion, id product, karte, kartenname, kartennummer, seltenheit, erweiterung, carte, nom de la carte, rarete,
    extension, carta, nombre de la carta, rareza, pokemon, カード名`,
  comics: `issue, issues, issues owned, issue numbers, issue #, issue no, issue number, issue nr, cover date, cover price, cover artist, writer, penciller, story arc,
    key issue, marked read, page quality, variant description, comic, comic title, heft, heftnummer, zeichner, tome,
    n° tome, dessinateur, scenariste, scenario, dessin, guionista, dibujante`,
  vinyl_figures:
    'pop, pop number, pop #, pop no, pop nr, pop name, pop line, funko, funko number, box number, vaulted, chase, exclusive, hdbid',
  sports_memorabilia:
    'signed by, authenticator, authentication, authenticated by, coa, game used, game worn, inscription',
  games: `min players, max players, playing time, num plays, bgg id, bgg rating, designer, platform, console, cib, plattform,
    plateforme, plataforma, spieleranzahl, spieldauer, board game, spiel, brettspiel, nombre de joueurs, jugadores`,
  toys: 'scale, massstab, echelle, escala, schaal, minifigs, subtheme, casting, toy, toy line, toy #, accessories',
  other: 'catalog #, release id, collection media condition, denomination, mint mark, mintage',
});

/** Words that name a kind in a cell, or in the name of a file or a sheet. The more particular kinds come first. */
export const KIND_WORDS: readonly (readonly [Category, RegExp])[] = [
  [
    'vinyl_figures',
    anyOf(`funko, funkos, pop vinyl, pops, vinyl figure, vinyl figures, vinyl art toys, nendoroid, kidrobot,
    dunny, bearbrick, labubu, youtooz, vinylfigur, vinylfiguren, figura de vinilo`),
  ],
  [
    'comics',
    anyOf(`comic, comics, comic book, graphic novel, trade paperback, manga, bande dessinee, bandes dessinees, bd,
    tebeo, tebeos, fumetti, dark horse, idw, vertigo, dargaud, dupuis, casterman, glenat, ehapa, bruguera`),
  ],
  [
    'games',
    anyOf(`board game, board games, video game, video games, games, bgg, brettspiel, brettspiele, spiele, jeux,
    jeu de societe, juegos, juego de mesa, playstation, nintendo, xbox, gameboy, sega, snes`),
  ],
  [
    'toys',
    anyOf(`toy, toys, lego, brickset, playmobil, hot wheels, matchbox, die cast, action figure, action figures, hasbro,
    mattel, kenner, barbie, plush, doll, minichamps, spielzeug, modellauto, modellautos, jouet, jouets, juguete, juguetes`),
  ],
  [
    'trading_cards',
    anyOf(`card, cards, tcg, ccg, pokemon, mtg, magic the gathering, yu gi oh, lorcana, digimon, topps, panini,
    upper deck, fleer, donruss, bowman, prizm, o pee chee, base set, holo, holofoil, lightly played, karten, sammelkarte,
    sammelkarten, carte, cartes, carta, cartas, cromos`),
  ],
  [
    'sports_memorabilia',
    anyOf(`memorabilia, jersey, jerseys, helmet, puck, game worn, game used, signed ball, signed baseball,
    signed football, signed bat, signed photo, pennant, ticket stub, trikot, maillot, camiseta`),
  ],
];

/** Elsewhere these may as well be a line of figures or a set of cards. */
export const COMIC_PUBLISHERS = anyOf(
  'marvel, dc, image, boom, valiant, dynamite, archie, dell, gold key, charlton',
);

/** Words that name a kind only when they fill a cell of a Kind column. */
export const KIND_LABELS = meanings<Category>({
  vinyl_figures: 'pop, figure, figur, figurine, figura',
  games: 'game, spiel, jeu, juego',
  other: 'other, misc, sonstiges, autre, otro, otros',
});
