import type { ReactNode } from 'react';
import { ChipChoice, type Choice } from '@/components/ui/controls/chip';
import { chooseAppearance, useAppearance } from '@/hooks/use_appearance';
import type { Appearance } from '@/types/appearance';

const CHOICES: Choice<Appearance>[] = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function AppearanceChoice(): ReactNode {
  return (
    <ChipChoice
      labelHidden
      label="Appearance"
      choices={CHOICES}
      value={useAppearance()}
      onChange={chooseAppearance}
    />
  );
}
