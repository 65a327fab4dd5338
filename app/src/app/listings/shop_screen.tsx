import { zodResolver } from '@hookform/resolvers/zod';
import { amountText } from '@vitrine/domain/core/money';
import { typedAmount } from '@vitrine/domain/core/typed_fields';
import { shopRoutes, ShopSettings } from '@vitrine/domain/market/baskets';
import type { ReactNode } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { ShippingCountries } from '@/components/listings/shipping_countries';
import { Button } from '@/components/ui/controls/button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { announceSaved } from '@/hooks/feedback';
import { useApiMutation, useApiQuery } from '@/hooks/use_api';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useCurrency } from '@/hooks/use_server_info';
import { showOnForm } from '@/utils/form_errors';

export default function ShopScreen(): ReactNode {
  const currency = useCurrency();
  const shop = useApiQuery(shopRoutes.get, {});
  const change = useApiMutation(shopRoutes.change);
  const typed = (
    settings?: ShopSettings,
  ): Omit<ShopSettings, 'furtherPieceCents'> & { furtherPieceCents: string } => ({
    shipsFrom: null,
    shipsTo: [],
    ...settings,
    furtherPieceCents: amountText(settings?.furtherPieceCents),
  });
  const form = useForm({
    resolver: zodResolver(ShopSettings.extend({ furtherPieceCents: typedAmount(currency) })),
    values: typed(shop.data),
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  useLeaveGuard(isDirty);

  const save = form.handleSubmit((body) =>
    change.mutate(
      { body },
      {
        onSuccess(saved) {
          form.reset(typed(saved));
          announceSaved('Postage saved.');
        },
        onError: (error) => showOnForm(form, error),
      },
    ),
  );
  const footer = shop.data && (
    <Button grow needsNetwork label="Save" busy={change.isPending} onPress={() => save()} />
  );
  return (
    <Screen title="Postage" footer={footer}>
      <Loaded query={shop}>
        {() => (
          <Scroll>
            <FormText
              control={form.control}
              name="furtherPieceCents"
              label="Postage for each further piece"
              inputMode="decimal"
              placeholder={currency}
              hint="A parcel of several pieces costs its highest shipping fee, plus this for each of the others. Left empty, further trading cards are free and other kinds keep their own fees."
            />
            <Controller
              control={form.control}
              name="shipsFrom"
              render={({ field }) => (
                <ShippingCountries
                  label="I ship from"
                  hint="Shown beside your rating."
                  codes={field.value ? [field.value] : []}
                  onChange={(codes) => field.onChange(codes.at(-1) ?? null)}
                />
              )}
            />
            <Controller
              control={form.control}
              name="shipsTo"
              render={({ field }) => (
                <ShippingCountries
                  label="I ship only to"
                  hint="With none chosen, you ship anywhere."
                  codes={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <ErrorText message={errors.root?.message} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
