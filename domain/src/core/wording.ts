/** Made only when needed: the first formatter loads the locale's data, which would hold up the app's start. */
let numbers: Intl.NumberFormat | undefined;

export function formatCount(count: number): string {
  if (Number.isInteger(count) && Math.abs(count) < 1000) return String(count);
  return (numbers ??= new Intl.NumberFormat('en-US')).format(count);
}

/** "1 item", "1,204 items". */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

const MOST_NAMED = 3;

/** "“A”, “B”, “C” and 2 more". */
export function namesOf(titles: readonly string[], count: number = titles.length): string {
  const named = titles.slice(0, MOST_NAMED).map((title) => `“${title}”`);
  return named.join(', ') + (count > named.length ? ` and ${formatCount(count - named.length)} more` : '');
}

/** Whether a description or a bio is folded: it would take more than about two lines on a phone. */
export function isLongText(text: string): boolean {
  return text.length > 100 || text.split('\n').length > 2;
}

/** Its first 60 characters, on one line. */
export function openingOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, 60).join('') + (characters.length > 60 ? '…' : '');
}
