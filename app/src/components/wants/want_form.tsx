import { zodResolver } from '@hookform/resolvers/zod';
import { CONDITION_LABELS, type Condition } from '@vitrine/domain/collections/conditions';
import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { amountText } from '@vitrine/domain/core/money';
import { wantForm, type TypedWant, type WantFields } from '@vitrine/domain/market/want_form';
import { wantRoutes, type NewWant, type Want, type WantTerms } from '@vitrine/domain/market/wants';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { FieldPair, share } from '@/components/collections/adding/field_pair';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf, type Choice } from '@/components/ui/controls/chip';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { SelectField } from '@/components/ui/forms/select_field';
import { Row } from '@/components/ui/layout/layout';
import { useMe } from '@/hooks/accounts/use_session';
import { feelSaved } from '@/hooks/feedback';
import { useCurrency } from '@/hooks/use_server_info';
import { useSheetGuard } from '@/hooks/use_sheet_guard';
import { useWantWrite } from '@/hooks/wants/use_wants';
import { showOnForm } from '@/utils/form_errors';

const LEAST_CONDITIONS: Choice<Condition | null>[] = [
  { value: null, label: 'Any' },
  ...choicesOf(CONDITION_LABELS).slice(0, -1),
];

interface Props {
  /** The want to change. */
  want?: Want;
  /** The piece to want. With neither, its name is typed. */
  piece?: NewWant;
  /** In place of the usual way of making the want. */
  create?(terms: WantTerms): Promise<unknown>;
  onDone(): void;
}

/** For a sheet. */
export function WantForm({ want, piece = want, create, onDone }: Props): ReactNode {
  const currency = useCurrency();
  const [interest = 'other'] = useMe().interests;
  const [add, edit, remove] = [
    useWantWrite(wantRoutes.create),
    useWantWrite(wantRoutes.edit),
    useWantWrite(wantRoutes.remove),
  ];
  const form = useForm<TypedWant, unknown, WantFields>({
    resolver: zodResolver(wantForm(currency)),
    defaultValues: {
      ...{ title: piece?.title ?? '', category: interest, set: '', number: '', variant: '' },
      ...{
        maxCents: amountText(want?.maxCents),
        leastCondition: want?.leastCondition ?? null,
        note: want?.note ?? '',
      },
    },
  });
  const { control } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const { field: kind } = useController({ control, name: 'category' });
  const { field: condition } = useController({ control, name: 'leastCondition' });
  useSheetGuard(isDirty);

  async function save({ piece: typed, terms }: WantFields): Promise<void> {
    if (want) await edit.mutateAsync({ params: { id: want.id }, body: terms });
    else await (create?.(terms) ?? add.mutateAsync({ body: { ...(piece ?? typed), ...terms } }));
    feelSaved();
    onDone();
  }
  const explain = (error: unknown): void => showOnForm(form, error);
  return (
    <>
      {!piece && (
        <>
          <FormText control={control} name="title" label="Name" />
          <SelectField
            label="Kind"
            choices={choicesOf(CATEGORY_LABELS)}
            value={kind.value}
            onChange={kind.onChange}
          />
          <FormText control={control} name="set" label="Set or series" placeholder="Any" />
          <FieldPair>
            <FormText control={control} name="number" label="Number" placeholder="Any" style={share.one} />
            <FormText control={control} name="variant" label="Variant" placeholder="Any" style={share.two} />
          </FieldPair>
        </>
      )}
      <ChipChoice
        label="Least condition"
        choices={LEAST_CONDITIONS}
        value={condition.value}
        onChange={condition.onChange}
      />
      <FieldPair>
        <FormText
          control={control}
          name="maxCents"
          label={`Top price, ${currency}`}
          locked
          placeholder="None"
          inputMode="decimal"
          style={share.one}
        />
        <FormText control={control} name="note" label="Note" locked style={share.one} />
      </FieldPair>
      <ErrorText message={errors.root?.message} />
      <Row gap="md">
        {want && (
          <Button
            needsNetwork
            variant="danger"
            label="Remove"
            busy={remove.isPending}
            onPress={() => remove.mutateAsync({ params: { id: want.id } }).then(onDone, explain)}
          />
        )}
        <Button
          grow
          needsNetwork
          label={want ? 'Save' : 'Want it'}
          busy={isSubmitting}
          onPress={() => form.handleSubmit(save)().catch(explain)}
        />
      </Row>
    </>
  );
}
