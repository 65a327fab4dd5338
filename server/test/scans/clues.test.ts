import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cluesIn } from '#features/scans/naming/clues/clues.ts';
import { rank } from '#features/scans/naming/ranking.ts';

const line = (text, y, left = 0.05, height = 0.04) => ({
  text,
  y,
  left,
  right: left + 0.25,
  height,
  confidence: 0.95,
});
const card = (name, ...footer) => cluesIn([line(name, 0.05), ...footer.map((text) => line(text, 0.95))]);
const listed = (title, set, number, more = {}) => ({
  title,
  category: 'trading_cards',
  year: null,
  details: { set, number },
  trusted: true,
  copies: [],
  ...more,
});

test.for([
  ['G TID EN 2O5/197', '205/197'],
  ['U O182', '0182'],
  ['TG15/TG30', 'TG15/TG30'],
  ['SWSH174', 'SWSH174'],
  ['TIDE-EN001', 'TIDE-EN001'],
  ['1993-2012 Tide Games 68/244', '68/244'],
  ['ATK/3000 DEF/2500', undefined],
])('the footer "%s" gives the number %s', ([footer, number]) => {
  expect(card('Reef King', footer).details.number).toBe(number);
});

test.for([
  ['BASIC Reef King HP120', 'Reef King'],
  ['Reef KingVMax m320', 'Reef King VMAX'],
  ['KING OF THE REEF', 'King of the Reef'],
  ['lron Crab', 'Iron Crab'],
])('the heading "%s" gives the name %s', ([heading, name]) => {
  expect(card(heading, '1/102').names[0]).toBe(name);
});

test.for([
  [
    'BGS',
    '9.5',
    '0012345678',
    [line('9.5', 0.05, 0.8, 0.08), line('CENTERING', 0.09), line('9', 0.09, 0.4, 0.02)],
  ],
  ['CGC', '8.5', '4012345001', [line('CGC', 0.01, 0.4), line('8.5', 0.07, 0.8, 0.08)]],
  ['PSA', '8', '48151623', [line('NM-MT', 0.05, 0.8)]],
])("%s's label gives its grade", ([grader, grade, certificate, label]) => {
  const clues = cluesIn([line('REEF KING', 0.05), ...label, line(certificate, 0.12, 0.7)]);
  expect([clues.names[0], clues.grade, clues.certificate]).toEqual([
    'Reef King',
    { grader, grade },
    certificate,
  ]);
});

const reprints = [
  listed('Reef King', 'Tides', '4', { printedTotal: 102, code: 'TID', year: 1999 }),
  listed('Reef King', 'Dunes', '4', { printedTotal: 130, code: 'DUN', year: 2005 }),
];

test.for([[['4/130']], [['U 0004', 'DUN · EN']], [['U 0004', '©2005 Tide Games']], [['41130']]])(
  '%j settles the printing',
  ([footer]) => {
    const { printings, isFirstSure } = rank(reprints, card('Reef Klng', ...footer));
    expect([printings[0].details.set, isFirstSure]).toEqual(['Dunes', true]);
  },
);

test.for([
  ['two sets have the number', card('Reef King', 'U 0004')],
  ['the total is of an unlisted set', card('Reef King', '4/64')],
  ['the name is in another script', card('礁王', '4/130')],
])('nothing is sure where %s', ([, clues]) => {
  expect(rank(reprints, clues).isFirstSure).toBe(false);
});

test('whatever is read, there are at most three titled answers, and none that is untrusted is sure', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('Reef King', '4/130', '48151623', '9', 'POP!', 'NOV', 'Topps'),
  );
  const share = fc.double({ min: 0.01, max: 1, noNaN: true });
  const untrusted = reprints.map((printing) => ({ ...printing, trusted: false }));
  const property = fc.property(fc.array(fc.tuple(text, share, share, share)), (lines) => {
    const { printings, isFirstSure } = rank(untrusted, cluesIn(lines.map((parts) => line(...parts))));
    return !isFirstSure && printings.length <= 3 && printings.every(({ title }) => title.length > 0);
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
});
