import { readCells, writeCells } from '@/utils/clipboard_cells';

test.each([
  [
    [
      ['12" figure', '"Babe" Ruth'],
      ['', '"Quoted"'],
    ],
  ],
  [
    [
      ['Two\nlines, "quoted"', 'a\ttab'],
      ['=1+1', '-'],
    ],
  ],
  [[['1'], [''], ['3']]],
])('%j comes back as it was copied', (rows) => expect(readCells(writeCells(rows))).toEqual(rows));

test('a copied cell is never a formula in a spreadsheet', () => {
  expect(writeCells([['=HYPERLINK("x")']])).toBe(`'=HYPERLINK("x")\n`);
});
