import glyphs from '@assets/generated/icons.json';
import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import { fontFiles } from '@/theme/font_files';
import { colors, type ColorName } from '@/theme/theme';
import type { IconName } from '@/types/icon_name';

export const Glyph = createIconSet(glyphs as Record<string, number>, 'VitrineIcons', fontFiles.icons);

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'ink', label }: Props): ReactNode {
  return (
    <Glyph
      aria-hidden={!label}
      role={label ? 'img' : undefined}
      aria-label={label}
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
