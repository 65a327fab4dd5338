import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Excel from 'exceljs';
import { expect, onTestFinished, test } from 'vitest';
import { readSource } from '#features/imports/files/source.ts';
import { read, zipOf } from './support.ts';

async function sheetsOf(bytes) {
  const file = path.join(tmpdir(), `${randomUUID()}.xlsx`);
  onTestFinished(() => rm(file));
  await writeFile(file, bytes);
  return (await readSource(file)).sheets;
}

const cellsOf = async (bytes) => (await sheetsOf(bytes))[0].lines.map(({ cells }) => cells);

function written(fill, properties = {}) {
  const workbook = new Excel.Workbook();
  Object.assign(workbook.properties, properties);
  fill(workbook.addWorksheet('Cards'));
  return workbook.xlsx.writeBuffer();
}

/** As other programs write it: sheets first, prefixed tags, absolute paths, and tabs out of file order. */
const handMade = (rows, strings = '') =>
  zipOf({
    'xl/worksheets/a.xml': '<x:worksheet><x:sheetData/></x:worksheet>',
    'xl/worksheets/b.xml': `<x:worksheet><x:sheetData>${rows}</x:sheetData></x:worksheet>`,
    'xl/texts.xml': `<x:sst>${strings}</x:sst>`,
    'xl/workbook.xml':
      '<workbook><sheets><sheet name="R&amp;D" r:id="b"/><sheet name="Chart" r:id="c"/><sheet name="Empty" r:id="a"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="a" Type="x/worksheet" Target="worksheets/a.xml"/>
      <Relationship Id="b" Type="x/worksheet" Target="/xl/worksheets/b.xml"/>
      <Relationship Id="c" Type="x/chartsheet" Target="chartsheets/c.xml"/>
      <Relationship Id="d" Type="x/sharedStrings" Target="texts.xml"/></Relationships>`,
  });

test.each([
  [82, '000', '082'],
  [70985300000, '000000000000', '070985300000'],
  [2.4400000000000013, '0.0', '2.44'],
  [1234.5, '"$"#,##0_);[Red]("$"#,##0)', '$1234.5'],
  [12, '_-* #,##0.00\\ [$€-407]_-;\\-* #,##0.00\\ [$€-407]_-', '€12'],
  [12, '[$CHF-807]\\ #,##0.00', '12 CHF'],
  [3, '0" copies"', '3'],
  [44259.75, 'mm-dd-yy', '2021-03-04'],
  [44259, '[$-407]d/\\ mmmm\\ yyyy;@', '2021-03-04'],
  [0.5, 'h:mm:ss', '12:00:00'],
  ['007', '0.00', '007'],
  [{ formula: 'TODAY()', result: 44259 }, 'd-mmm-yy', '2021-03-04'],
  [{ formula: '"a"&"b"', result: 'ab' }, 'General', 'ab'],
  [true, 'General', 'true'],
])('%j formatted as %s is read as %s', async (value, numFmt, text) => {
  const bytes = await written((sheet) => Object.assign(sheet.getCell('A1'), { value, numFmt }));
  expect(await cellsOf(bytes)).toEqual([[text]]);
});

test('a price format settles the currency', async () => {
  const bytes = await written((sheet) => {
    sheet.addRows([
      ['Card name', 'Paid'],
      ['Ember', 4.5],
    ]);
    sheet.getColumn(2).numFmt = '[$£-809]#,##0.00';
  });
  const { items, questions } = read((await cellsOf(bytes)).join('\n'));
  expect(items[0].private).toMatchObject({ pricePaidCents: 450, currency: 'GBP' });
  expect(questions).toEqual([]);
});

test('dates may count from 1904', async () => {
  const bytes = await written((sheet) => sheet.addRow([new Date('2021-03-04')]), { date1904: true });
  expect(await cellsOf(bytes)).toEqual([['2021-03-04']]);
});

test('a name merged down its rows is in each, and a price is not', async () => {
  const bytes = await written((sheet) => {
    sheet.addRows([
      ['Lune', 1, '12 EUR'],
      [null, 2],
      [null, 3],
    ]);
    sheet.mergeCells('A1:A2');
    sheet.mergeCells('C1:C2');
  });
  expect(await cellsOf(bytes)).toEqual([
    ['Lune', '1', '12 EUR'],
    ['Lune', '2'],
    ['', '3'],
  ]);
});

test('every way of storing a text is read, in any order of files', async () => {
  const bytes = await handMade(
    `<x:row r="3">
      <x:c t="s"><x:v>1</x:v></x:c>
      <x:c r="C3" t="inlineStr"><x:is><x:r><x:t>Em</x:t></x:r><x:r><x:t>ber &amp;amp; co</x:t></x:r></x:is></x:c>
      <x:c t="e"><x:v>#N/A</x:v></x:c>
      <x:c><x:v>75960608936900111</x:v></x:c>
    </x:row>
    <x:row><x:c t="s"><x:v>0</x:v></x:c><x:c t="d"><x:v>2021-03-04T10:00:00Z</x:v></x:c></x:row>`,
    '<x:si><x:t>a_x000A_b_x005F_x0041_</x:t></x:si><x:si><x:t>波</x:t><x:rPh><x:t>ナミ</x:t></x:rPh></x:si>',
  );
  expect(await sheetsOf(bytes)).toMatchObject([
    {
      name: 'R&D',
      lines: [
        { number: 3, cells: ['波', '', 'Ember &amp; co', '', '75960608936900111'] },
        { number: 4, cells: ['a\nb_x0041_', '2021-03-04'] },
      ],
    },
    { name: 'Empty', lines: [] },
  ]);
});

test('letters that straddle two chunks of a long sheet stay whole', async () => {
  const text = 'ポケモン'.repeat(20);
  const row = `<x:row><x:c t="inlineStr"><x:is><x:t>${text}</x:t></x:is></x:c></x:row>`;
  expect(await cellsOf(await handMade(row.repeat(3000)))).toEqual(Array(3000).fill([text]));
});

test.each([
  ['broken XML', '<x:row><x:c>', /damaged/],
  ['a text that it lacks', '<x:row><x:c t="s"><x:v>9</x:v></x:c></x:row>', /damaged/],
  ['a cell far to the right', '<x:row><x:c r="ZZZZZZZZ1"><x:v>9</x:v></x:c></x:row>', /2,000 columns/],
  ['too many rows', '<x:row><x:c><x:v>9</x:v></x:c></x:row>'.repeat(100_100), /100,000 rows/],
])('a workbook with %s is refused', async (_fault, rows, cause) => {
  await expect(sheetsOf(await handMade(rows))).rejects.toThrow(cause);
});

const openDocument = (rows) =>
  zipOf({
    'content.xml': `<office:spreadsheet><table:table table:name="Cards">${rows}</table:table></office:spreadsheet>`,
  });
const odsCell = (text, attributes = '') =>
  `<table:table-cell ${attributes}><text:p>${text}</text:p></table:table-cell>`;

test('an ODS sheet keeps its dates, zeros, currencies, repeats and merged names', async () => {
  const file = await openDocument(`
    <table:table-row>
      <table:table-cell table:number-rows-spanned="2">
        <office:annotation><text:p>A comment</text:p></office:annotation>
        <text:p>Reef<text:s/><text:span>King</text:span> II</text:p>
      </table:table-cell>
      ${odsCell('007', 'office:value-type="float" office:value="7"')}
      <table:table-cell table:number-columns-repeated="2"/>
      ${odsCell('1.235 €', 'office:value-type="currency" office:currency="EUR" office:value="1234.5"')}
      ${odsCell('04.03.21', 'office:value-type="date" office:date-value="2021-03-04"')}
      <table:table-cell table:number-columns-repeated="16000"/>
    </table:table-row>
    <table:table-row><table:covered-table-cell/>${odsCell('x', 'table:number-columns-repeated="2"')}</table:table-row>
    <table:table-row table:number-rows-repeated="1048000"><table:table-cell/></table:table-row>`);
  expect(await cellsOf(file)).toEqual([
    ['Reef King II', '007', '', '', '1234.5 EUR', '2021-03-04'],
    ['Reef King II', 'x', 'x'],
  ]);
});

test.each([
  ['rows', `<table:table-row table:number-rows-repeated="999999999">${odsCell('x')}</table:table-row>`],
  [
    'columns',
    `<table:table-row>${odsCell('x', 'table:number-columns-repeated="999999999"')}</table:table-row>`,
  ],
])('an ODS sheet that repeats past the limit of %s is refused', async (limit, rows) => {
  await expect(sheetsOf(await openDocument(rows))).rejects.toThrow(limit);
});
