import names from 'countries-list/minimal/countries.en.min.json';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui/forms/select_field';
import type { CountryFieldProps } from './country_field';

const COUNTRIES = Object.entries(names)
  .map(([value, label]) => ({ value, label }))
  .sort((a, b) => a.label.localeCompare(b.label));

export default function CountrySelect(props: CountryFieldProps): ReactNode {
  return <SelectField label="Country" choices={COUNTRIES} {...props} />;
}
