import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mentionedHandles, splitMentions } from '../src/social/comments.ts';

test.each([
  ['@Ann, (@bob_2) and @ann again', ['ann', 'bob_2']],
  ['Nice!\n@ann.', ['ann']],
  ['ann@example.org, zoë@example.org', []],
  ['https://example.org/@ann', []],
  ['@ab @annë @a_handle_of_21_letters', []],
])('%j mentions %j', (text, handles) => {
  expect(mentionedHandles(text)).toEqual(handles);
});

test('cutting a text around its mentions loses none of it', async () => {
  const text = fc.array(
    fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('@', ' ', '@ann', '@Bob_2')),
  );
  await fc.assert(
    fc.property(text, (pieces) => {
      const parts = splitMentions(pieces.join(''));
      expect(parts.map((part) => part.text).join('')).toBe(pieces.join(''));
      for (const part of parts.filter(({ handle }) => handle))
        expect(part.text.toLowerCase()).toBe(`@${part.handle}`);
    }),
    { seed: 18 },
  );
});
