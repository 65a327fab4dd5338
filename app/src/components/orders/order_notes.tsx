import { zodResolver } from '@hookform/resolvers/zod';
import { NewOrderNote, orderNoteRoutes } from '@vitrine/domain/market/order_notes';
import type { Order } from '@vitrine/domain/market/orders';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useApiMutation, useApiPages } from '@/hooks/use_api';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { showOnForm } from '@/utils/form_errors';
import { handleOf } from '@/utils/handle_of';

/** Oldest first. */
export function OrderNotes({ order }: { order: Order }): ReactNode {
  const notes = useApiPages(orderNoteRoutes.list, { params: { id: order.id } }, { staleTime: 0 });
  return (
    <Loaded query={notes}>
      {(newestFirst) => (
        <Column gap="sm">
          {notes.hasNextPage && (
            <Button
              compact
              variant="quiet"
              label="Earlier notes"
              busy={notes.isFetching}
              onPress={() => notes.fetchNextPage()}
            />
          )}
          {[...newestFirst].reverse().map(({ id, authorId, text, createdAt }) => (
            <Column key={id} gap="none">
              <Text size="small" color="muted">
                {`${handleOf(authorId === order.buyerId ? order.buyer : order.seller)} · ${format(createdAt, 'd MMM, HH:mm')}`}
              </Text>
              <Text selectable>{text}</Text>
            </Column>
          ))}
        </Column>
      )}
    </Loaded>
  );
}

export function OrderNoteForm({ order: { id } }: { order: Order }): ReactNode {
  const add = useApiMutation(orderNoteRoutes.add);
  const form = useForm({ resolver: zodResolver(NewOrderNote), defaultValues: { text: '' } });
  const { isDirty, errors } = useFormState({ control: form.control });
  useLeaveGuard(isDirty);
  const submit = form.handleSubmit((body) =>
    add.mutate(
      { params: { id }, body },
      { onSuccess: () => form.reset(), onError: (error) => showOnForm(form, error) },
    ),
  );
  return (
    <Column gap="sm">
      <FormText
        multiline
        control={form.control}
        name="text"
        label="A note on this order"
        hint="Chat is not open between you, so write here. A moderator reads the notes if a problem is opened."
      />
      <ErrorText message={errors.root?.message} />
      <Button
        needsNetwork
        variant="secondary"
        label="Send note"
        busy={add.isPending}
        onPress={() => submit()}
      />
    </Column>
  );
}
