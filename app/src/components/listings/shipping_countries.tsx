import type { ReactNode } from 'react';
import { CountryField } from '@/components/payouts/country_field';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Column } from '@/components/ui/layout/layout';

interface Props {
  label: string;
  hint: string;
  codes: string[];
  onChange(codes: string[]): void;
}

/** Countries are added from the list, and removed by their chips. */
export function ShippingCountries({ codes, onChange, ...field }: Props): ReactNode {
  const without = (code: string): string[] => codes.filter((other) => other !== code);
  return (
    <Column gap="none">
      <CountryField
        {...field}
        value=""
        placeholder="Choose a country"
        onChange={(code) => onChange([...without(code), code])}
      />
      <ChipRow>
        {codes.map((code) => (
          <Chip
            key={code}
            selected
            icon="close"
            label={code}
            spoken={`Remove ${code}`}
            onPress={() => onChange(without(code))}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
