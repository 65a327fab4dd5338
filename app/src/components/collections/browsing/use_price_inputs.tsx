import type { FlashListRef } from '@shopify/flash-list';
import type { Item } from '@vitrine/domain/collections/items';
import { useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { PriceInput } from './price_input';

const takesPrice = (item: Item): boolean => item.quantity > 0 && !item.listing;

/** Makes each row's price field, chained so that Enter goes down the list. */
export function usePriceInputs(
  items: readonly Item[],
  list: RefObject<FlashListRef<Item> | null>,
): (item: Item, index: number) => ReactNode {
  const inputs = useRef(new Map<string, { focus(): void }>());

  async function step(from: number, rows: 1 | -1): Promise<void> {
    const index = from + rows;
    const item = items[index];
    if (!item) return Keyboard.dismiss();
    if (!takesPrice(item)) return step(index, rows);
    // Focusing first keeps a quick typist's next digits out of the field above.
    const input = inputs.current.get(item.id);
    input?.focus();
    await list.current?.scrollToIndex({ index, viewPosition: 0.6 });
    if (!input) inputs.current.get(item.id)?.focus();
  }

  return (item, index) =>
    takesPrice(item) && (
      <PriceInput
        key={item.id}
        item={item}
        ref={(input) => void (input ? inputs.current.set(item.id, input) : inputs.current.delete(item.id))}
        onStep={(rows) => void step(index, rows)}
      />
    );
}
