import type { Line } from '../lines.ts';
import { bestFirst, firstMatch } from './words.ts';

const FOOTER_FROM = 0.83;
const LEGIBLE = 0.75;

/** Small print confuses these letters with digits. */
function withDigitsMended(text: string): string {
  return text.replace(/(?<![A-Za-z]{2})[\dOoIl|]{2,}(?![A-Za-z]{2})/g, (run) =>
    /\d/.test(run) ? run.replace(/[Oo]/g, '0').replace(/[Il|]/g, '1') : run,
  );
}

/** A creature's "5/5" is set large, at the right, and is not its number. */
function isStrength({ text, left }: Line): boolean {
  const [, power, toughness] = /^\W*(\d{1,2})\/(\d{1,2})\W*$/.exec(text) ?? [];
  return left > 0.6 && Number(power) <= 20 && Number(toughness) <= 15;
}

/** The small print at a card's foot, from the bottom up. */
export function footerOf(lines: readonly Line[]): Line[] {
  const footer = lines.filter(
    (line) => line.y > FOOTER_FROM && !isStrength(line) && !/ATK|DEF/.test(line.text),
  );
  return bestFirst(footer, ({ y }) => y).map((line) => ({ ...line, text: withDigitsMended(line.text) }));
}

const atLeftOf = (footer: readonly Line[]): Line[] => footer.filter(({ left }) => left < 0.25);

const OF_TOTAL =
  /(?<![\d+-])((?:TG|GG|SV|RC|SH|SL|AR|\b[HU])?\d{1,3}[a-z]?) ?\/ ?((?:[A-Z]{1,2})?\d{2,3})(?!\d)/;
const PROMO = /\b((?:SWSH|HGSS|SM|XY|BW|DP) ?\d{2,3})\b/;
const AFTER_RARITY = /^[CURMLSTP] ?(\d{4})\b|^(0\d{3})\b/;
const PLAIN = /(?:^| )(?:#|No\. ?)([A-Z]{0,3}\d{1,4})$|^(?:\w )?[A-Z]{3} ?EN (\d{3})\b/;
/** As "LOB-EN001" or "OP01-016", which some games print beside the art. */
const WITH_CODE = /\b([A-Z][A-Z\d]{1,4}-[A-Z]{0,3}\d{2,3})\b/;

/** As it is printed, with its total if it has one. */
export function cardNumberIn(lines: readonly Line[]): string | undefined {
  const footer = bestFirst(footerOf(lines), ({ confidence }) => confidence).filter(
    ({ confidence }) => confidence > LEGIBLE,
  );
  const [, number, total] = firstMatch(footer, OF_TOTAL) ?? [];
  if (number) return `${number}/${total}`;
  const other =
    firstMatch(footer, PROMO) ??
    firstMatch(atLeftOf(footer), AFTER_RARITY) ??
    firstMatch(lines, WITH_CODE) ??
    firstMatch(footer, PLAIN);
  return (other?.[1] ?? other?.[2])?.replace(' ', '');
}

const CODE_AND_LANGUAGE =
  /^(?:[A-J] ?)??([A-Z\d]{3})(?:[^A-Za-z\d]{1,3}|(?=..\b))(EN|DE|FR|IT|ES|SP|PT|JP|KO|RU|CS|CT)(?![a-z])/;

/** As in "UMA · EN". */
export function setMarkIn(lines: readonly Line[]): { code?: string; language?: string } {
  const atLeft = atLeftOf(footerOf(lines)).filter(({ confidence }) => confidence > LEGIBLE);
  const [, code, language] = firstMatch(atLeft, CODE_AND_LANGUAGE) ?? [];
  return { code, language };
}

/** Whatever in the footer may be a set's code, also where it has run into the marks beside it. */
export function possibleCodesIn(lines: readonly Line[]): string[] {
  const starts = atLeftOf(footerOf(lines)).flatMap(({ text }) => text.split(/\W+/).slice(0, 2));
  const codes = starts.flatMap((word) => /^[D-J]?([A-Z\d]{3})(?:[EI]?N)?$/.exec(word)?.[1] ?? []);
  const alone = footerOf(lines).flatMap(
    ({ text }) => /^([A-Z][A-Z\d]{2,4})(?: #?\d|$)/.exec(text)?.[1] ?? [],
  );
  const marked = [setMarkIn(lines).code, firstMatch(lines, WITH_CODE)?.[1]?.split('-')[0]];
  return [...new Set([...marked, ...codes, ...alone])]
    .filter((code) => code !== undefined)
    .filter((code) => /\D/.test(code));
}
