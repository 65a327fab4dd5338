import { lazy, Suspense, type ReactNode } from 'react';

// Two screens share it, and the first screen must not wait for the list.
const CountrySelect = lazy(() => import('./country_select'));

export interface CountryFieldProps {
  value: string;
  onChange(code: string): void;
  /** Without it, every country. */
  among?: readonly string[];
  label?: string;
  placeholder?: string;
  hint?: string;
  error?: string;
}

export function CountryField(props: CountryFieldProps): ReactNode {
  return (
    <Suspense>
      <CountrySelect {...props} />
    </Suspense>
  );
}
