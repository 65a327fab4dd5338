import { zodResolver } from '@hookform/resolvers/zod';
import type { SearchFilters } from '@vitrine/domain/social/discover';
import { amountText } from '@vitrine/domain/core/money';
import { typedAmount } from '@vitrine/domain/core/typed_fields';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/controls/button';
import { FormText } from '@/components/ui/forms/form_text';
import { Column, Row } from '@/components/ui/layout/layout';
import { useCurrency } from '@/hooks/use_server_info';

export type PriceRange = Pick<SearchFilters, 'minCents' | 'maxCents'>;

function typedRange(currency: string): z.ZodType<PriceRange, Record<keyof PriceRange, string>> {
  const bound = typedAmount(currency).transform((cents) => cents ?? undefined);
  return z
    .object({ minCents: bound, maxCents: bound })
    .refine(({ minCents = 0, maxCents = Infinity }) => minCents <= maxCents, {
      path: ['maxCents'],
      message: 'This is below the lowest price.',
    });
}

export function PriceRangeForm({
  range,
  onApply,
}: {
  range: PriceRange;
  onApply(range: PriceRange): void;
}): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedRange(useCurrency())),
    defaultValues: { minCents: amountText(range.minCents), maxCents: amountText(range.maxCents) },
  });
  const apply = handleSubmit((typed) => onApply(typed));
  return (
    <Column gap="lg">
      <Row gap="md" style={styles.fields}>
        <FormText
          control={control}
          name="minCents"
          label="Lowest price"
          inputMode="decimal"
          style={styles.field}
        />
        <FormText
          control={control}
          name="maxCents"
          label="Highest price"
          inputMode="decimal"
          style={styles.field}
        />
      </Row>
      <Row gap="md">
        <Button
          variant="secondary"
          label="Any price"
          onPress={() => onApply({ minCents: undefined, maxCents: undefined })}
        />
        <Button grow label="Show listings" onPress={() => void apply()} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' }, field: { flex: 1 } });
