import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fontFamily } from '@/theme/font_family';
import { fonts, MAX_TEXT_SCALE, textSizes, type ColorRole } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';

export interface Props extends TextProps {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fonts;
  color?: ColorRole;
  centered?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const look = {
    fontFamily: fontFamily(fonts[weight]),
    color: colors[color],
    textAlign: centered ? 'center' : 'auto',
  } as const;
  return (
    <NativeText maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[textSizes[size], look, style]} {...rest} />
  );
}
