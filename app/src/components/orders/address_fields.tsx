import type { Address } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CountryField } from '@/components/payouts/country_field';
import { FormText } from '@/components/ui/forms/form_text';
import { Column, Row } from '@/components/ui/layout/layout';
import { useReputation } from '@/hooks/reviews/use_reviews';

export const BLANK_ADDRESS: Address = {
  name: '',
  line1: '',
  line2: '',
  city: '',
  region: '',
  postalCode: '',
  country: 'US',
};

export function AddressFields({
  control,
  sellerId,
}: {
  control: Control<Address>;
  sellerId: string;
}): ReactNode {
  const shipsTo = useReputation(sellerId).data?.shipsTo;
  return (
    <Column>
      {/* First, because it has a default that would go unseen below the fold. */}
      <Controller
        control={control}
        name="country"
        render={({ field, fieldState }) => (
          <CountryField
            among={shipsTo?.length ? shipsTo : undefined}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText control={control} name="name" label="Full name" autoComplete="name" />
      <FormText control={control} name="line1" label="Street address" autoComplete="address-line1" />
      <FormText
        control={control}
        name="line2"
        label="Apartment or unit"
        placeholder="Optional"
        autoComplete="address-line2"
      />
      <FormText control={control} name="city" label="City" textContentType="addressCity" />
      <Row gap="md" style={styles.pair}>
        <FormText
          control={control}
          name="region"
          label="State or region"
          textContentType="addressState"
          style={styles.half}
        />
        <FormText
          control={control}
          name="postalCode"
          label="Postal code"
          autoComplete="postal-code"
          autoCapitalize="characters"
          style={styles.half}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
