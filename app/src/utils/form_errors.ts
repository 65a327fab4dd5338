import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { messageOf, RequestError } from './request_error';

/** Puts a refusal beside the field that it names, or else on the form as `errors.root`. */
export function showOnForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fields = error instanceof RequestError ? Object.entries(error.body.fields ?? {}) : [];
  const known = fields.filter(([name]) => form.getValues(name as Path<Values>) !== undefined);
  for (const [name, message] of known)
    form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  if (known.length === 0) form.setError('root', { message: messageOf(error) });
}
