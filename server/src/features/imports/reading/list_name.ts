const UNNAMED_SHEET = /^(sheet|tabelle|feuil|feuille|hoja|foglio|blad)? ?\d?$/i;

export const capitalised = (name: string): string => name.replace(/^\p{Ll}/u, (first) => first.toUpperCase());

/** What a list is called: as its sheet, unless nobody has named that. */
export function listName(sheetName: string, fileName: string): string {
  if (!UNNAMED_SHEET.test(sheetName)) return sheetName;
  const name = fileName
    .replace(/\.\w{1,5}$/, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  return `${name || 'Imported'} ${sheetName}`.trim();
}

/** The set that a list is called after: "tides-master-set.xlsx" is of Tides. */
export function setNameIn(sheetName: string, fileName: string): string {
  const name = listName(sheetName, fileName);
  const words = name.includes(' ') ? name : name.replaceAll('-', ' ');
  const bare = words.replace(
    /\b(?:master ?set|check ?list(?: \w$)?|set ?list|card ?list|tracker)\b| \(\d\)$/gi,
    '',
  );
  return capitalised(bare.replace(/\s+/g, ' ').replace(/^[ -]+|[ -]+$/g, '')) || name;
}
