import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { FormText } from '@/components/ui/forms/form_text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { useCurrency } from '@/hooks/use_server_info';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { FieldPair, share } from './field_pair';
import { SuggestingText } from './suggesting_text';

export function PrivateFields({ form }: { form: ItemForm }): ReactNode {
  const styles = useStyles();
  const { control } = form;
  const currency = useCurrency();
  const own = useFieldArray({ control, name: 'private.fields' });
  return (
    <Column role="group" aria-label="Only you see this" style={styles.panel}>
      <Row>
        <Icon name="lock" size={18} />
        <Text weight="bold">Only you see this</Text>
      </Row>
      <FieldPair>
        <FormText
          control={control}
          name="private.pricePaidCents"
          label="Price paid"
          hint="Per piece"
          inputMode="decimal"
          style={share.one}
        />
        <FormText
          control={control}
          name="private.valueCents"
          label="Value"
          hint="Per piece"
          inputMode="decimal"
          style={share.one}
        />
      </FieldPair>
      <FieldPair>
        <SuggestingText
          form={form}
          name="private.currency"
          from="currency"
          label="Currency"
          placeholder={currency}
          autoCapitalize="characters"
          style={share.one}
        />
        <FormText
          control={control}
          name="private.acquiredOn"
          label="Date acquired"
          hint="Such as 12 Mar 2024"
          style={share.two}
        />
      </FieldPair>
      <SuggestingText form={form} name="private.location" from="location" label="Kept in" />
      <FormText control={control} name="private.certificate" label="Certificate number" autoCorrect={false} />
      <FormText control={control} name="private.note" label="Private note" multiline />
      {own.fields.map(({ id }, index) => (
        <FieldPair key={id}>
          <SuggestingText
            form={form}
            name={`private.fields.${index}.name`}
            from="ownField"
            label={`Field ${index + 1}`}
            style={share.one}
          />
          <FormText
            control={control}
            name={`private.fields.${index}.value`}
            label={`Value ${index + 1}`}
            style={share.one}
          />
          <IconButton
            icon="close"
            label={`Remove field ${index + 1}`}
            onPress={() => own.remove(index)}
            style={styles.remove}
          />
        </FieldPair>
      ))}
      {own.fields.length < ITEM_LIMITS.ownFields && (
        <Button
          variant="quiet"
          icon="plus"
          label="Add a field of your own"
          onPress={() => own.append({ name: '', value: '' })}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { padding: space.md, borderWidth: BORDER, borderStyle: 'dashed', borderColor: colors.line },
  remove: { marginTop: space.xl, marginHorizontal: -space.sm },
}));
