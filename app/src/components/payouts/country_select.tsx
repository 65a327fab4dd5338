import names from 'countries-list/minimal/countries.en.min.json';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui/forms/select_field';
import type { CountryFieldProps } from './country_field';

const COUNTRIES = Object.entries(names)
  .map(([value, label]) => ({ value, label }))
  .sort((a, b) => a.label.localeCompare(b.label));

export default function CountrySelect({ among, ...props }: CountryFieldProps): ReactNode {
  const choices = among ? COUNTRIES.filter(({ value }) => among.includes(value)) : COUNTRIES;
  return <SelectField label="Country" choices={choices} {...props} />;
}
