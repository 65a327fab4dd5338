import glyphs from '@assets/generated/icons.json';
import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';
import { fontFiles } from '@/theme/font_files';
import { type ColorRole } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';

export const Glyph = createIconSet(glyphs as Record<string, number>, 'VitrineIcons', fontFiles.icons);

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'text', label }: Props): ReactNode {
  const { colors } = useTheme();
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
