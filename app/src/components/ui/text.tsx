import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fontFamily } from '@/theme/font_family';
import { colors, fonts, MAX_TEXT_SCALE, textSizes, type ColorName } from '@/theme/theme';

export interface Props extends TextProps {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fonts;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'ink',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const look = {
    fontFamily: fontFamily(fonts[weight]),
    color: colors[color],
    textAlign: centered ? 'center' : 'auto',
  } as const;
  return (
    <NativeText maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[textSizes[size], look, style]} {...rest} />
  );
}
