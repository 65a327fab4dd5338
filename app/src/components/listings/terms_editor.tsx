import { zodResolver } from '@hookform/resolvers/zod';
import { conditionText, type Item } from '@vitrine/domain/collections/items';
import { LISTING_TYPE_LABELS, listingRoutes, type Listing } from '@vitrine/domain/market/listings';
import { AUCTION_DAYS } from '@vitrine/domain/market/market_rules';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { selectOnFocus } from '@/components/ui/forms/select_on_focus';
import { announceSaved } from '@/hooks/feedback';
import { listingForm, typedTerms } from '@/hooks/listings/listing_form';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { useCurrency } from '@/hooks/use_server_info';
import { showOnForm } from '@/utils/form_errors';
import { PieceSummary } from './piece_summary';
import { Proceeds } from './proceeds';
import { ToggleRow } from '@/components/ui/forms/toggle_row';

const DURATIONS = AUCTION_DAYS.map((value: number) => ({ value, label: countOf(value, 'day') }));

export function TermsEditor({
  title,
  item,
  listing,
  terms,
}: {
  title: string;
  item: Item;
  listing?: Listing;
  /** What the form starts from. */
  terms?: Listing;
}): ReactNode {
  const navigation = useNavigate();
  const currency = useCurrency();
  const create = useMarketMutation(listingRoutes.create);
  const edit = useMarketMutation(listingRoutes.edit);
  const form = useForm({
    resolver: zodResolver(listingForm(currency)),
    defaultValues: typedTerms(terms, item.askingPriceCents),
  });
  const { control } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const typed = useWatch({ control });
  const markSaved = useLeaveGuard(isDirty);
  const isActive = listing?.status === 'active';

  const save = (draft: boolean): Promise<void> =>
    form.handleSubmit(async (read) => {
      const body = { ...read, keepListed: typed.keepListed, draft };
      const saving = listing
        ? edit.mutateAsync({ params: { id: listing.id }, body })
        : create.mutateAsync({ body: { ...body, itemId: item.id } });
      const saved = await saving.catch((error: unknown) => showOnForm(form, error));
      if (!saved) return;
      markSaved();
      announceSaved(
        draft
          ? 'Draft saved. It is on your profile, under Listings.'
          : isActive
            ? 'Listing saved.'
            : 'Your item is listed.',
      );
      if (listing) navigation.popTo('Listing', { id: saved.id });
      else navigation.replace('Listing', { id: saved.id });
    })();

  const amount = { control, inputMode: 'decimal' } as const;
  const footer = (
    <>
      {!isActive && (
        <Button
          variant="secondary"
          label="Save draft"
          needsNetwork
          disabled={isSubmitting}
          onPress={() => save(true)}
        />
      )}
      <Button
        grow
        needsNetwork
        label={isActive ? 'Save' : 'Publish'}
        busy={isSubmitting}
        onPress={() => save(false)}
      />
    </>
  );
  return (
    <Screen editor title={title} footer={footer}>
      <Scroll>
        <PieceSummary
          piece={item}
          caption={[conditionText(item), item.quantity > 1 && `1 of your ${item.quantity}`]
            .filter(Boolean)
            .join(' · ')}
        >
          {(item.photoUrls.length === 0 || !item.condition) && (
            <Button
              compact
              variant="secondary"
              label={item.condition ? 'Add a photo' : 'Add details'}
              onPress={() => navigation.navigate('ItemEditor', { id: item.id })}
            />
          )}
        </PieceSummary>
        <ErrorText message={errors.root?.message} />
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <ChipChoice
              label="Type"
              choices={choicesOf(LISTING_TYPE_LABELS)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {typed.type === 'buy_now' ? (
          <FormText {...amount} name="priceCents" label="Price" placeholder={currency} />
        ) : (
          <>
            <FormText {...amount} name="startBidCents" label="Start bid" placeholder={currency} />
            <FormText
              {...amount}
              locked
              name="reserveCents"
              label="Reserve"
              placeholder="None"
              hint="Optional. Below it, the item does not sell. Others see only whether it is met."
            />
            <Controller
              control={control}
              name="durationDays"
              render={({ field }) => (
                <ChipChoice
                  label="Duration"
                  choices={DURATIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </>
        )}
        <FormText
          {...amount}
          name="shippingCents"
          label="Shipping fee"
          placeholder={currency}
          {...selectOnFocus}
        />
        {typed.type === 'buy_now' && item.quantity > 1 && (
          <Controller
            control={control}
            name="keepListed"
            render={({ field }) => (
              <ToggleRow
                label="Keep listed"
                hint="When one sells, the next is listed on the same terms"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <Proceeds typed={typed} currency={currency} />
      </Scroll>
    </Screen>
  );
}
