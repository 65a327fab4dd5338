/** A leading apostrophe makes a spreadsheet show a cell as text. One that is there already is doubled. */
export const guardFormula = (cell: string): string =>
  /^[=+\-@\t\r'＝＋－＠]/.test(cell) ? `'${cell}` : cell;
export const unguardFormula = (cell: string): string => cell.replace(/^'(?=[=+\-@\t\r'＝＋－＠])/, '');
