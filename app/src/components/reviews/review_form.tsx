import { zodResolver } from '@hookform/resolvers/zod';
import { NewReview, ReviewReply } from '@vitrine/domain/market/reviews';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Column } from '@/components/ui/layout/layout';
import { useReviewReply, useWriteReview } from '@/hooks/reviews/use_reviews';
import { useSheetGuard } from '@/hooks/use_sheet_guard';
import { showOnForm } from '@/utils/form_errors';
import { StarPicker } from './stars';

const FINAL = 'Anyone can read it, and it cannot be changed.';

export function ReviewForm({ orderId, onSent }: { orderId: string; onSent(): void }): ReactNode {
  const write = useWriteReview();
  const form = useForm({ resolver: zodResolver(NewReview), defaultValues: { text: '' } });
  const { dirtyFields, isSubmitting, errors } = form.formState;
  useSheetGuard(dirtyFields.text === true);
  const send = form.handleSubmit((body) =>
    write
      .mutateAsync({ params: { id: orderId }, body })
      .then(onSent, (error: unknown) => showOnForm(form, error)),
  );
  return (
    <Column>
      <Controller
        control={form.control}
        name="rating"
        render={({ field }) => (
          <StarPicker value={field.value} onChange={field.onChange} error={errors.rating?.message} />
        )}
      />
      <FormText multiline control={form.control} name="text" label="How did it go?" hint={FINAL} />
      <ErrorText message={errors.root?.message} />
      <Button needsNetwork label="Send review" busy={isSubmitting} onPress={() => send()} />
    </Column>
  );
}

export function ReplyForm({ reviewId, onSent }: { reviewId: string; onSent(): void }): ReactNode {
  const reply = useReviewReply();
  const form = useForm({ resolver: zodResolver(ReviewReply), defaultValues: { text: '' } });
  const { isDirty, isSubmitting, errors } = form.formState;
  useSheetGuard(isDirty);
  const send = form.handleSubmit((body) =>
    reply
      .mutateAsync({ params: { id: reviewId }, body })
      .then(onSent, (error: unknown) => showOnForm(form, error)),
  );
  return (
    <Column>
      <FormText multiline control={form.control} name="text" label="Your reply" hint={FINAL} />
      <ErrorText message={errors.root?.message} />
      <Button needsNetwork label="Send reply" busy={isSubmitting} onPress={() => send()} />
    </Column>
  );
}
