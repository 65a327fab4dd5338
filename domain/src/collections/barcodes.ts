const ADD_ON_LENGTHS = [0, 2, 5];

export interface Barcode {
  /** Thirteen digits, or eight for a short code. */
  main: string;
  /** A comic's issue, cover and printing. Empty when there is none. */
  addOn: string;
}

function hasCheckDigit(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return weighted.reduce((sum, value) => sum + value, 0) % 10 === 0;
}

/** A UPC or EAN however it is spaced. A UPC is the EAN that starts with 0. */
export function parseBarcode(typed: string): Barcode | undefined {
  const digits = typed.replace(/[\s+-]/g, '');
  if (!/^\d+$/.test(digits)) return undefined;
  const length = [13, 12, 8].find(
    (length) => ADD_ON_LENGTHS.includes(digits.length - length) && hasCheckDigit(digits.slice(0, length)),
  );
  if (!length) return undefined;
  return { main: (length === 12 ? '0' : '') + digits.slice(0, length), addOn: digits.slice(length) };
}

/** The digits as they are printed under the bars. */
export function formatBarcode({ main, addOn }: Barcode): string {
  return (main.length === 13 ? main.replace(/^0/, '') : main) + addOn;
}

/** Without its add-on, a comic's code names only the series. Other kinds of code must be equal. */
export function compareBarcodes(asked: string, stored: string): 'same' | 'same_series' | 'different' {
  const [a, b] = [parseBarcode(asked), parseBarcode(stored)];
  if (!a || !b) return asked.trim() === stored.trim() ? 'same' : 'different';
  if (a.main !== b.main) return 'different';
  if (a.addOn === b.addOn) return 'same';
  return a.addOn && b.addOn ? 'different' : 'same_series';
}

type ZxingRead = (options: {
  formats: ['EANUPC'];
  eanAddOnSymbol: 'Require' | 'Ignore';
  maxNumberOfSymbols: number;
}) => Promise<{ text: string }[]>;

/** Asks ZXing for a code with an add-on first, because it would otherwise stop at the main bars. */
export async function readProductCode(read: ZxingRead): Promise<string | undefined> {
  for (const eanAddOnSymbol of ['Require', 'Ignore'] as const) {
    const [symbol] = await read({ formats: ['EANUPC'], eanAddOnSymbol, maxNumberOfSymbols: 1 });
    const code = symbol && parseBarcode(symbol.text);
    if (code) return formatBarcode(code);
  }
  return undefined;
}

const FRAMES_TO_WAIT_FOR_ADD_ON = 4;

/** The code that camera frames agree on, newest last. An add-on is harder to read, so a bare code waits longer. */
export function agreedCode(readings: readonly string[]): string | undefined {
  const latest = readings.at(-1);
  if (!latest) return undefined;
  const agreeing = readings.filter((reading) => reading === latest).length;
  if (parseBarcode(latest)?.addOn) return agreeing >= 2 ? latest : undefined;
  const sawAddOn = readings.some((reading) => reading !== latest && reading.startsWith(latest));
  return agreeing >= FRAMES_TO_WAIT_FOR_ADD_ON * (sawAddOn ? 3 : 1) ? latest : undefined;
}
