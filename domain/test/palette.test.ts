import { expect, test } from 'vitest';
import { KIND_COLORS, PALETTES, SCHEMES } from '../src/core/palette.ts';

function luminance(hex) {
  const channels = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((one, other) => one - other);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(SCHEMES)('in the %s scheme, each colour of text has a contrast of 4.5 on its grounds', (scheme) => {
  const colors = PALETTES[scheme];
  const pairs = [
    ...['text', 'muted', 'accent', 'danger', 'success', 'info'].flatMap((role) => [
      [colors[role], colors.background],
      [colors[role], colors.field],
    ]),
    ...['onCard', 'gold'].flatMap((role) => [
      [colors[role], colors.card],
      [colors[role], colors.binder],
    ]),
    [colors.onPrimary, colors.primary],
    [colors.onDanger, colors.danger],
    [colors.onGold, colors.gold],
    [colors.onGold, colors.trim],
    ...Object.values(KIND_COLORS[scheme]).flatMap(({ fill, edge }) => [
      [colors.text, fill],
      [colors.onCard, edge],
    ]),
  ];
  expect(pairs.filter((pair) => !(contrast(pair) >= 4.5))).toEqual([]);
});
