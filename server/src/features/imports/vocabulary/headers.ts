import type { Category } from '@vitrine/domain/core/categories';
import type { Target } from '@vitrine/domain/collections/imports';

/** A card's copies may be counted by finish, a column for each. */
export const PLAIN_COUNTS = `normal, regular, non foil, reg qty, regular qty, normal qty, non foil qty, normal count,
  regular count, non foil count, normal quantity, regular quantity, qty normal`;
export const FINISH_COUNTS =
  /^(?:qty)?((?:special|etched|reverse|cold)?(?:foil|holo|holofoil)|reverse)s?(count|qty|quantity)?$/;

/** Over a date in one sheet, and over a price in the next. */
export const WHEN_OR_FOR_HOW_MUCH = 'bought, buy, purchased, purchase, acquired, gekauft, achat, compra';

/** The collector's own figure, which outranks the market's beside it. */
export const OWN_PRICES = `my value, price override, value override, override price, override value, override, custom price,
  custom value, manual price, manual value, user price, user value, own value, eigener wert`;

/** Over ticks, these do not say what a tick means. */
export const TICK_HEADERS = 'x, check, checked, checkbox, tick, ticked, done, ok';

/** Words around a header that add nothing: "Card language" is "Language". Matched against its key. */
export const HEADER_FILLER =
  /^(?:card|item|product|comic|issue|figure|funko|pop|toy|game|book|karten?|artikel|my|your|single|unit|raw|collection)|(?:each|percard|peritem|perunit|prostuck|unitaire|unitario|de(?:r|la)(?:karte|figur|carte|figurine|carta|figura))$/;

/**
 * Headers by what they mean, likeliest first. Case, accents, spaces and punctuation do not matter. A header
 * may have several meanings: the column's values decide, then the order here.
 */
export const HEADERS: Partial<Record<Target, string>> = {
  title: `card name, product name, item name, object name, game name, figure name, pop name, name, item title, title,
    full title, listing title, card title, game title, comic title, book title, album title, item, product, english name,
    kartenname, artikelname, titel, bezeichnung, artikel, nom de la carte, nom, titre, designation, article, libelle,
    intitule, nombre de la carta, nombre, titulo, articulo, producto, nome, titolo, naam, nazwa, namn, navn, tytul,
    nazwa karty, nazev, nazev karty, nazov, nev, megnevezes, naziv, denumire, isim,
    名前, カード名, 商品名, 品名, 名称, название, local name, simple name, card, karte, carte, carta, figure, figur, figura,
    figurine, character, charakter, personnage, personaje, model name, model, modell, modele, modelo, comic, book,
    album, toy, what, object, objekt, objet, objeto, gegenstand, piece`,
  quantity: `quantity, qty, quantity owned, qty owned, owned quantity, total quantity, total qty, count, copies,
    number of copies, # of copies, # owned, no owned, number owned, card count, group count, quantityx, cardq, quant, qnty, qt,
    add to quantity, available quantity, quantity available, in stock, stock, how many, units, pcs, anzahl, menge, stuck,
    stuckzahl, stk, anz, bestand, quantite, qte, exemplaires, nb, nombre d'exemplaires, cantidad, cant, unidades, uds, copias,
    ejemplares, quantita, quantidade, qtd, aantal, ilosc, liczba, liczba sztuk, sztuk, szt, pocet, pocet kusu, pocet kusov,
    mnozstvi, mnozstvo, darab, darabszam, mennyiseg, kolicina, cantitate, adet, miktar, antal, 数量, 枚数, количество, ${PLAIN_COUNTS}, amount, nombre, owned, have`,
  condition: `condition, card condition, item condition, cond, media condition, collection media condition,
    condition text, condition string, condition name, figure condition, comic condition, raw condition, quality, new or used,
    zustand, erhaltung, etat, estado, condicion, conservacion, estado de conservacion, condizione, condizioni, condicao, qualidade,
    staat, conditie, stan, skick, 状態, состояние, state, shape`,
  grade: `grade, grading, card grade, numeric grade, slab grade, psa grade, cgc grade, bgs grade, sgc grade, my grade,
    grade value, raw grade, psa, cgc, bgs, sgc, include string, graded, bewertung, gradation, grado, calificacion`,
  grader: `grader, grading company, grading co, grade co, graded, grade issuer, graded by, grade company, grading service, professional grader,
    slab company, certification company, tpg, slabbing, slab, company`,
  certificate: `cert number, certificate number, certification number, cert, cert #, cert no, certificate, certification,
    slab certification number, slab serial, slab serial #, slab #, coa number, coa #, grading cert id, zertifikat, certificat, certificado`,
  year: `year, release year, year published, year released, year from, yr, card year, publication year, cover year, season, saison, temporada,
    jahr, erscheinungsjahr, baujahr, jahrgang, annee, annee de sortie, ano, anio, anno, jaar, rok, 年, год, release date,
    released, released date, date released, publication date, publish date, pub date, published, cover date, launch date, erschienen,
    erscheinungsdatum, date de sortie, parution, depot legal, fecha de lanzamiento, fecha de publicacion`,
  paid: `price paid, purchase price, paid, my cost, price bought, cost basis, average cost paid, cost paid, amount paid,
    paid price, purchased price, buy price, bought for, bought price, what i paid, i paid, you paid, cost each, unit cost,
    cost per item, cost price, purchase cost, purchase amount, acquired price, acquisition price, acquisition cost,
    price acquired, purchased for, cost, kaufpreis, einkaufspreis, bezahlt, gezahlt, ek, ek preis, kosten, prix d'achat, prix achat,
    prix paye, paye, cout, precio de compra, precio compra, precio pagado, pagado, coste, costo, prezzo d'acquisto,
    prezzo di acquisto, prezzo pagato, pagato, preco pago, preco de compra, aankoopprijs, betaald, cena zakupu, 購入価格,
    investment, invested, spent, ${WHEN_OR_FOR_HOW_MUCH}`,
  value: `current value, curr value, value, estimated value, est value, market value, market price,
    tcg market price, current price, fair market value, fmv, worth, estimate, psa estimate, book value, bv, guide value,
    covrprice value, ppg value, ppg, comp, comps, trend, price trend, trend price, cardmarket trend, preistrend, wert, marktwert, aktueller wert, schatzwert, zeitwert,
    valeur, valeur estimee, cote, valor, valor estimado, valor actual, valore, waarde, wartosc, price, price each,
    unit price, preis, prix, precio, prezzo, preco, prijs, cena, cijena, hodnota, ertek, fiyat, pris, 価格, цена, market, mid, avg, average price, ${OWN_PRICES}`,
  askingPrice: `asking price, asking, ask, list price, listing price, sell price, selling price, buy it now price,
    start price, tcg marketplace price, price sale, verkaufspreis, vk, vk preis, prix de vente, precio de venta, vraagprijs`,
  currency: `purchase price currency, pp currency, purchase currency, currency, currency code, curr, ccy, wahrung, devise,
    monnaie, moneda, divisa, valuta, moeda, waluta`,
  acquiredOn: `date acquired, acquired on, acquired date, acquisition date, purchase date, date purchased,
    date of purchase, purchased on, date bought, bought on, ${WHEN_OR_FOR_HOW_MUCH}, buy date, order date, kaufdatum,
    gekauft am, erworben, erworben am, date d'achat, date achat, achete le, date d'acquisition, fecha de compra, fecha compra,
    fecha de adquisicion, comprado, data di acquisto, data acquisto, data de compra, aankoopdatum, 購入日, date added,
    added date, added, added on, date entered, date added to collection, date added to collectible, hinzugefugt, date, datum, fecha, data`,
  location: `location, storage location, storage box, storage, kept in, stored in, stored, where, inv location, shelf, box,
    box name, longbox, bin, place, room, standort, lagerort, ort, aufbewahrung, regal, emplacement, rangement, lieu,
    ubicacion, lugar, caja, posizione, localizacao, locatie, 保管場所`,
  collection: `binder name, binder, folder name, folder, portfolio name, portfolio, collection name, collection folder,
    list name, collection, ordner, sammlung, mappe, classeur, dossier, carpeta, archivador, coleccion, raccoglitore`,
  note: `private note, private notes, private comment, my notes, notes, note, personal notes, collection notes, comments,
    comment, remarks, remark, memo, notizen, notiz, bemerkung, bemerkungen, anmerkung, anmerkungen, kommentar, remarques,
    remarque, commentaire, commentaires, notas, nota, comentarios, comentario, observaciones, observacoes, opmerkingen,
    uwagi, メモ, 備考, description, item description, card description, desc, details, beschreibung, descripcion,
    descrizione, descricao, omschrijving`,
  category: `kind, category, item type, type, product type, collectible type, ebay category 1 name, kategorie, art, typ,
    categorie, categoria, tipo, soort`,
  game: 'game, sport, tcg, product line, card game, league, spiel, sportart, jeu, juego, deporte, gioco, category',
  set: `set name, set, edition name, expansion, expansion name, card set, console name, set title, erweiterung, extension,
    expansion set, espansione, colecao, issue`,
  number: `card number, collector number, collector's number, card #, card no, card num, collector #, card code, cn, number, no, #, nr,
    num, pop number, pop #, pop no, funko number, figure number, set number, set #, set no, item number, item no, item #,
    ref number, ref #, reference number, catalog #, catalog number, model number, kartennummer, nummer, numero, n°, nº,
    numero de carte, numero de carta, reference, ref, referencia, 番号, card, card numbers, numbers, nos`,
  variant: `variant, variant type, variant description, variation, variety, variance, parallel, printing, finish, foil, foiling, is foil,
    holo, reverse holo, reverse, treatment, 1st edition, first edition, 1. edition, 1. auflage, version, cover variant, variante, chase, premium`,
  language:
    'language, lang, languages, version languages, sprache, langue, idioma, lengua, lingua, taal, jezyk, 言語',
  series: 'series, series name, series title, comic series, serie, reihe, serien, saga, reeks',
  issue:
    'issue, issue #, issue number, issue no, issue nr, iss, ausgabe, heft, heftnummer, band, tome, n° tome, n° de tome, tomo, nº tomo, ejemplar, issues, issues owned, issue numbers, issue nos, ausgaben, hefte, bande, tomes, tomos, volumes, volumes owned',
  publisher:
    'publisher, publisher name, version publishers, verlag, editeur, editorial, editore, editora, uitgever',
  line: 'line, pop line, toy line, franchise, license, fandom, theme, linie, gamme, licence, linea, franquicia',
  boxNumber: 'box number, box #, box no',
  exclusive:
    'exclusive, exclusivity, exclusive to, retailer exclusive, sticker, exklusiv, exclusivite, exclusivo',
  boxCondition: `box condition, packaging condition, package condition, sleeve condition, collection sleeve condition,
    ovp zustand, zustand ovp, zustand box, zustand der verpackung, etat de la boite, estado de la caja`,
  player:
    'player, player name, players, athlete, player/athlete, subject, spieler, joueur, jugador, giocatore, speler',
  team: 'team, team name, club, mannschaft, verein, equipe, equipo, squadra',
  signedBy: 'signed by, autographed by, signer, signiert von, signe par, firmado por',
  authenticator: 'authenticator, authenticated by, authentication, autograph authentication, auth, coa',
  maker:
    'manufacturer, maker, brand, make, mfr, label, hersteller, marke, fabricant, marque, fabricante, marca, merk',
  edition: 'edition, pressing, version nickname, auflage, edicion, edizione, edicao',
  completeness: 'completeness, complete, vollstandig, vollstandigkeit, complet, completo',
  barcode: `barcode, upc, ean, isbn, isbn13, gtin, upc code, ean code, upc/ean, upc/isbn, product upc, jan, strichcode,
    code barre, code barres, codigo de barras`,
  tags: 'tags, tag, labels, keywords, schlagworte, stichworte, mots cles, etiquettes, etiquetas',
  status:
    'collection status, status, item status, ownership, own/want, have/want, list, sold status, sold, date sold, sold date, sell date, sold on, verkauft am, verkauft, vendu, vendido, statut, estatus, estado',
  owned: `own, owned, in collection, have, i own, got, collected, vorhanden, im besitz, besitz, possede, lo tengo, tengo`,
  wanted: `wishlist, in wish list, on wish list, want, wanted, wants, wantlist, want to buy, need, needed, wunschliste, gesucht, souhait,
    liste de souhaits, lista de deseos, deseado`,
};

/** For headers that no list has, by their words, likeliest first. */
export const HEADER_PATTERNS: readonly (readonly [Target, RegExp])[] = [
  [
    'acquiredOn',
    /(date|datum|fecha).*(purchas|bought|acqui|achat|compra)|(purchas|bought|acqui|kauf).*(date|datum)/,
  ],
  [
    'paid',
    /^(?!.*(date|total|ship|tax|fee|grading|store|currency)).*(paid|purchaseprice|kaufpreis|bezahlt|prixdachat|prixpaye|preciodecompra|pagado)/,
  ],
  [
    'value',
    /^(?!.*(date|total|cover|retail|sold|change|gain|currency)).*(value$|marketprice|estimate|wert$)/,
  ],
  ['value', /^(value|wert|valeur|valor)(?!.*(date|total|change))/],
  [
    'value',
    /^(?!(uk|us|ca|eu)price$|.*(date|total|cover|retail|original|sold|sale|sell|ask|list|buy|bought|purchas|kauf|foil|ship|grad|low|high|min|max|neu|rrp)).*(price|preis)$/,
  ],
  ['paid', /^total(cost|paid|spent)$/],
  ['value', /^total(value|price)$/],
  ['quantity', /^(?!.*(foil|holo|trade|want|wish|sold|sale|min|max|need)).*(quantity|qty)/],
  ['condition', /^(?!.*(box|sleeve|pack|id$|note)).*(condition|zustand)/],
  ['title', /^(card|item|product|figure|toy|comic|game|book|pop|funko|model|pokemon)s?(name|title)/],
  ['title', /^(name|title|titel|nom|titre|nombre|titulo|nome)(of|de[rsl]?|du|do|da)/],
];

/** Headers that mean something else in this company: a count of listings, the cost of playing a card. */
export const FALSE_FRIENDS: readonly { header: string; beside: RegExp }[] = [
  { header: 'count', beside: /median|listings|listedprice|auct\w*count|salescount|soldcount|issuecount/ },
  {
    header: 'cost',
    beside:
      /^(power|toughness|ink|inkable|colou?rs?|colou?ridentity|attack|might|lore|cmc|manavalue|counter|pitch|aspects?|domain|effect|ability)$/,
  },
];

/** A name that is spread over two columns. */
export const FIRST_NAMES = 'first name, player first name, first, vorname, prenom';
export const LAST_NAMES = 'last name, player last name, last, surname, nachname, apellido';

/** What stands in for a missing title column, in order. */
export const TITLE_STAND_INS = `player, player name, players, athlete, subject, spieler, joueur, jugador, giocatore, speler,
  ${FIRST_NAMES}, description, item description, card description, desc, beschreibung, descripcion, descrizione, descricao, omschrijving,
  game, spiel, jeu, juego, gioco, pokemon`;

/** A box of bricks goes by these, but a card does not. */
export const GROUP_NAMES = 'set name, series, series name, serie, reihe';

/** What stands in for a missing set name. */
export const SET_CODES = 'set code, edition code, expansion code, set id';

/** Fields that several columns may fill between them: Holo and Reverse holo, CGC grade and Raw grade. */
export const SHARED_TARGETS: readonly Target[] = ['variant', 'grade'];

/** A value may have a currency column of its own, beside that of the price paid. */
export const VALUE_CURRENCY = /^(cv|.*value)currency$/;

/** Each kind's own word for a field. The first that no other column fills is taken. */
export const KIND_RETARGETS: Partial<Record<Category, Partial<Record<Target, Target[]>>>> = {
  trading_cards: { edition: ['set', 'variant'], series: ['set'], maker: ['set'], line: ['game'] },
  comics: { number: ['issue'], maker: ['publisher'], edition: ['variant'] },
  vinyl_figures: { number: ['boxNumber'], series: ['line'], set: ['line'] },
  games: { publisher: ['maker'] },
};
