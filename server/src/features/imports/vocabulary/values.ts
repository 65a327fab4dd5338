import type { Condition } from '@vitrine/domain/collections/conditions';
import { anyOf, keys, meanings } from './words.ts';

/** What people write in a cell that is empty. */
export const BLANK = /^(?:[-–—?;,.\s]*|n\/a|#n\/a|null|0000-00-00|#value!|#ref!|#div\/0!|```\w*)$/i;

export const DITTO = /^(?:["“”„〃]|ditto|dito)$/i;
/** How apps keep a spreadsheet from dropping leading zeros: ="007" and '007. */
export const KEPT_AS_TEXT = /^(?:="([^"]*)"|'(0\d{2,}|\d{5,}))$/;
export const DECK_SECTION =
  /^(?:(?:\/\/ ?)?(?:deck|main ?(?:deck|board)|side ?(?:deck|board)|maybeboard|commander|companion):?|(?:pok[eé]mon|trainer|energy|total cards|creatures?|lands?|spells?|instants?|sorcer(?:y|ies)|artifacts?|enchantments?|planeswalkers?)(?:: ?\d+| \(\d+\)))$/i;

export const YES = new Set(
  keys('1, x, y, yes, true, ja, j, oui, si, sim, wahr, vrai, verdadero, owned, have'),
);
export const NO = new Set(keys('0, n, no, false, nein, non, nee, nao, falsch, faux, falso'));

/** Each at its own index. */
export const COUNT_WORDS = keys(
  'zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve',
);

/** Also the lines that stand above an invoice's total. */
export const TOTALS_ROW =
  /^(?:(?:grand |sub ?-?|overall |collection )?total(?:s|e|es)?(?: (?:value|cost|items|cards|comics|general|paid|spent|invested|worth|qty|quantity|count))?|(?:total )?(?:collection|estimated) value|sum|summe|gesamt(?:summe|wert)?|insgesamt|somme|totaux|suma|totaal|合計|shipping|postage|(?:sales )?tax|vat|versand(?:kosten)?)\s*(?::.*|\(.*\))?$/i;

/** What a summary beside a list calls itself, or one of its lines. */
export const SUMMARY_WORDS =
  /^(?:(?:grand |sub ?)?total(?:s|e|es)?|summary|stat(?:istic)?s|overview|average|count of|sum|summe|gesamt\w*|statistik|ubersicht|resumen?|totaux)\b/;

export const SAYS_NOTHING =
  /^(?:\p{Sc}? ?0+(?:[.,]0+)?(?: ?\p{Sc})?|false|no|none|nein|non|falsch|faux|falso)$/iu;

/** As spreadsheets shorten them, in the languages of this vocabulary. */
export const MONTHS = meanings({
  1: 'jan, janv, ene, gen, sty',
  2: 'feb, fevr, fev, lut',
  3: 'mar, mars, mrz, marz, mrt',
  4: 'apr, avr, abr, kwi',
  5: 'may, mai, mag, mei, maj',
  6: 'jun, juin, juni, giu, cze',
  7: 'jul, juil, juli, lug, lip',
  8: 'aug, aout, ago, sie',
  9: 'sep, sept, wrz',
  10: 'oct, okt, ott, paz',
  11: 'nov, lis',
  12: 'dec, dez, dic, gru',
});

/** Words that tell printings or rarities apart, and so are never a piece's name. */
export const FINISHES = new Set(
  keys(`normal, normale, regular, standard, non foil, non holo, foil, etched, holo, holofoil, reverse, reverse holo,
    reverse holofoil, 1st edition, unlimited`),
);
export const RARITIES = new Set(
  keys(`common, uncommon, rare, mythic, mythic rare, rare holo, holo rare, double rare, super rare, ultra rare, secret rare,
    promo, commune, peu commune, haufig, selten, comun, poco comun, rara, comune, non comune`),
);

export const NOT_OWNED = meanings({
  'On the wish list': `wish list, on wish list, in wish list, my wish list, wish, wished, want, wants, wanted, want list, want to buy,
    to buy, need, needed, looking for, wunschliste, wunsch, gesucht, suche, fehlt, liste de souhaits, souhait, souhaits,
    recherche, manquant, lista de deseos, deseos, deseado, busco, falta`,
  'No longer owned':
    'sold, date sold, sold date, sell date, sold on, verkauft am, traded, previously owned, given away, verkauft, vendu, vendido, venduto, verkocht',
  'Not owned': 'not in collection, not owned, missing',
});

export const OWNED = new Set(
  keys('owned, own, have, in collection, collection, my collection, vorhanden, possede, lo tengo'),
);

export const CONDITION_WORDS = meanings<Condition>({
  mint: `mint, m, mt, gem mint, gem mt, gem, pristine, new, brand new, sealed, factory sealed, new sealed, new in box, nib, bnib,
    mib, misb, moc, mosc, nrfb, mint in box, mint on card, new in shrink, nis, unopened, new item, new on card, neu, neu ovp, versiegelt, neuf, neuve, scelle,
    neuf sous blister, parfait, parfait etat, nuevo, nueva, precintado, perfecto, nuovo, novo, nieuw, 新品`,
  near_mint: `near mint, nm, nmt, nrmt, nr mint, nm/m, nm-mt, nrmt-mt, nm/mint, used as new, m/nm, near mint mint, mint/near mint, near mint or better, nmib,
    like new, as new, wie neu, neuwertig, fast neu, comme neuf, quasi neuf, presque neuf, como nuevo, como nueva, casi nuevo,
    casi nueva, come nuovo, 美品`,
  good: `good, g, gd, lp, lightly played, light played, light play, slightly played, sp, excellent, ex, exc, ex-mt, ex/nm,
    excellent mint, very good, very good plus, good plus, vg, vg-ex, very good excellent, very fine, vf, vfn, vfn/nm, fn/vfn, vgc, exmint, vf/nm, very fine/near mint,
    fine, fn, fn/vf, f/vf, fine/very fine, vg/fn, vg/f, very good/fine, gut, sehr gut, exzellent, leicht bespielt, bon, bon etat,
    tres bon, tres bon etat, tbe, tb, be, excellent etat, bueno, buena, muy bueno, muy buena, buen estado, muy buen estado, excelente,
    buono, ottimo, bom, goed, zeer goed`,
  fair: `fair, fr, mp, moderately played, moderate play, medium played, mod play, played, pl, acceptable, gd/vg, g/vg, good/very good, fr/gd, fa/g, fr/g, fair/good,
    bespielt, akzeptabel, mittel, massig, befriedigend, moyen, etat moyen, correct, etat correct, passable, joue, regular,
    aceptable, jugado, jugada, discreto, redelijk`,
  poor: `poor, p, pr, po, hp, heavily played, heavy play, heavy played, damaged, dmg, dm, d, bad, broken, for parts, schlecht,
    beschadigt, stark bespielt, defekt, mauvais, mauvais etat, abime, abimee, endommage, malo, mala, mal estado, danado, danada, pobre,
    scarso, slecht`,
});

/** On the sports-card and comic scales these are near the bottom. */
export const LOW_GOOD = new Set(keys('good, g, gd, good plus'));

/** Words that follow a condition and say nothing about it. */
export const CONDITION_NOISE =
  /\b(?:reverse holofoil|holofoil|foil|1st edition|unlimited|condition|raw|ungraded)\b/gi;
export const UNGRADED = new Set(keys('ungraded, raw, none, not graded, loose, no, false'));
export const GRADERS =
  /(?<![a-z])(psa|bgs|bvg|bccg|beckett|sgc|cgc|csg|cbcs|pgx|hga|tag|ace|gma|ags|pca|afa|wata|vga)(?![a-z])/i;

export const GAMES_AND_SPORTS =
  anyOf(`pokemon, magic, mtg, yu gi oh, lorcana, one piece, digimon, flesh and blood, weiss schwarz,
  baseball, basketball, football, hockey, soccer, wrestling, racing`);

export const CARD_BRANDS =
  anyOf(`topps, panini, upper deck, fleer, donruss, bowman, score, prizm, o pee chee, skybox, hoops,
  pinnacle, stadium club, pro set, parkhurst`);

export const SPORTS_HEADERS = new Set(
  keys('player, player name, team, sport, athlete, rookie, rc, spieler, joueur, jugador'),
);

/** The longest marks come first, so that "CA$" is not read as "$". */
export const CURRENCY_MARKS: readonly (readonly [RegExp, string])[] = [
  [/\bCA? ?\$/i, 'CAD'],
  [/\bA(?:U ?)?\$/i, 'AUD'],
  [/\bNZ ?\$/i, 'NZD'],
  [/\bR\$/i, 'BRL'],
  [/\bUS ?\$/i, 'USD'],
  [/€|\beuros?\b/i, 'EUR'],
  [/£/, 'GBP'],
  [/[¥円]/, 'JPY'],
  [/₹/, 'INR'],
  [/₩/, 'KRW'],
  [/zł/i, 'PLN'],
  [/kč/i, 'CZK'],
  [/\d ?Ft$/, 'HUF'],
];
export const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];
export const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'CHF'];
export const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
export const IN_PENNIES = /\b(?:in )?(?:pennies|cents|pence)\b/;
