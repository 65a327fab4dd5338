import type { ReactNode } from 'react';
import { get, useFormState, type FieldErrors } from 'react-hook-form';
import { ErrorText } from '@/components/ui/forms/field';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';

function firstMessage(errors: FieldErrors | undefined): string | undefined {
  const message: unknown = get(errors, 'message');
  if (typeof message === 'string') return message;
  return Object.values(errors ?? {})
    .map((inner) => firstMessage(inner as FieldErrors))
    .find(Boolean);
}

/** Beside the button that saves, since the field in question may be scrolled out of view. */
export function SaveProblem({ form, problem }: { form: ItemForm; problem: string | undefined }): ReactNode {
  const { errors } = useFormState({ control: form.control });
  const message = problem ?? firstMessage(errors);
  return <ErrorText message={message && `Not saved. ${message}`} />;
}
