import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { itemRoutes, type Item } from '@vitrine/domain/collections/items';
import { amountText, parseAmount } from '@vitrine/domain/core/money';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { announceError } from '@/hooks/feedback';
import { useCurrency } from '@/hooks/use_server_info';
import { call } from '@/services/api/http';
import { messageOf } from '@/utils/request_error';
import { sendQueuedEditsFirst } from '../adding/queue';
import { showSavedItem } from '../cached_items';

interface Typed {
  text: string;
  error?: string;
  saving?: boolean;
}

/** By item. Kept outside the rows, which a list recycles as it scrolls. */
const useTypedPrices = create<Record<string, Typed | undefined>>(() => ({}));

const typedFor = (id: string): Typed | undefined => useTypedPrices.getState()[id];
const setTyped = (id: string, typed: Typed | undefined): void => useTypedPrices.setState({ [id]: typed });

async function savePrice(client: QueryClient, item: Item, currency: string): Promise<void> {
  const typed = typedFor(item.id);
  if (!typed || typed.saving) return;
  const { text } = typed;
  const amount = text.trim() === '' ? { cents: null } : parseAmount(text, currency);
  if ('problem' in amount) return setTyped(item.id, { text, error: amount.problem });
  const sent = { text, saving: true };
  setTyped(item.id, sent);
  try {
    await sendQueuedEditsFirst([item.id]);
    const body = { askingPriceCents: amount.cents };
    showSavedItem(client, await call(itemRoutes.edit, { params: { id: item.id }, body }));
    if (typedFor(item.id) === sent) setTyped(item.id, undefined);
  } catch (error) {
    if (typedFor(item.id) === sent) setTyped(item.id, { text, error: messageOf(error) });
    // The row may have scrolled away by now.
    announceError(new Error(`The price of ${item.title} was not saved. ${messageOf(error)}`));
  }
}

export interface AskingPrice extends Typed {
  setText(text: string): void;
  save(): void;
}

/** For a component keyed by the item's id. What is typed is also saved when that component goes. */
export function useAskingPrice(item: Item): AskingPrice {
  const client = useQueryClient();
  const typed = useTypedPrices((prices) => prices[item.id]);
  const currency = useCurrency();
  const save = (): void => void savePrice(client, item, currency);
  const saveOnLeaving = useEffectEvent(() => !typedFor(item.id)?.error && save());
  useEffect(() => () => void saveOnLeaving(), []);
  return {
    ...(typed ?? { text: amountText(item.askingPriceCents) }),
    setText: (text) => setTyped(item.id, { text }),
    save,
  };
}
