import { groupOf, numberOf, type Details } from './item_fields.ts';

function plainWords(text = ''): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s\p{P}]+/gu, '');
}

/** "#004", "No. 4" and "4/102" are one number. "4.1" and "41" are not. */
function plainNumber(text = ''): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*(#|no\b\.?)|\/\s*[a-z]*\d+\s*$|\s/g, '')
    .replace(/(^|[^\d.])0+(?=\d)/g, '$1');
}

/** For two items of one title. `compatible` means that one lacks a set or number which the other has. */
export function compareFacts(first: Details, second: Details): 'same' | 'compatible' | 'different' {
  const pairs = [
    [plainWords(groupOf(first)), plainWords(groupOf(second))],
    [plainNumber(numberOf(first)), plainNumber(numberOf(second))],
  ];
  if (pairs.every(([a, b]) => a === b)) return 'same';
  return pairs.every(([a, b]) => !a || !b || a === b) ? 'compatible' : 'different';
}
