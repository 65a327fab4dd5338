import type { Item } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { selectOnFocus } from '@/components/ui/forms/select_on_focus';
import { TextField, type InputProps } from '@/components/ui/forms/text_field';
import { useAskingPrice } from '@/hooks/collections/browsing/use_asking_price';
import { useOnline } from '@/hooks/use_online';

interface Props {
  item: Item;
  ref: InputProps['ref'];
  /** Moves to the next price down the list, or up it. */
  onStep(rows: 1 | -1): void;
}

/** Saves on leaving the field. Mount it with the item's id as its key. */
export function PriceInput({ item, ref, onStep }: Props): ReactNode {
  const price = useAskingPrice(item);
  return (
    <TextField
      ref={ref}
      labelHidden
      label={`Asking price for ${item.title}`}
      placeholder="Price"
      value={price.text}
      error={price.error}
      readOnly={!useOnline()}
      inputMode="decimal"
      enterKeyHint="next"
      textAlign="right"
      {...selectOnFocus}
      blurOnSubmit={false}
      onChangeText={price.setText}
      onBlur={price.save}
      onSubmitEditing={() => {
        price.save();
        onStep(1);
      }}
      onKeyPress={({ nativeEvent: { key } }) => {
        if (key === 'ArrowDown' || key === 'ArrowUp') onStep(key === 'ArrowDown' ? 1 : -1);
      }}
      style={styles.price}
    />
  );
}

const styles = StyleSheet.create({ price: { width: 96 } });
