import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { itemRoutes, type Item } from '@vitrine/domain/collections/items';
import { amountText, parseAmount } from '@vitrine/domain/core/money';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { announceError } from '@/hooks/feedback';
import { queryKeyOf } from '@/hooks/use_api';
import { useCurrency } from '@/hooks/use_server_info';
import { call } from '@/services/api/http';
import { messageOf } from '@/utils/request_error';
import type { WindowedData } from './use_windowed_pages';

interface Typed {
  text: string;
  error?: string;
  saving?: boolean;
}

/** By item. Kept outside the rows, which a list recycles as it scrolls. */
const useTypedPrices = create<Record<string, Typed | undefined>>(() => ({}));

const typedFor = (id: string): Typed | undefined => useTypedPrices.getState()[id];
const setTyped = (id: string, typed: Typed | undefined): void => useTypedPrices.setState({ [id]: typed });

/** A price changes no count, order or filter, so the lists are corrected in place and not read again. */
function showPrice(client: QueryClient, { id, askingPriceCents }: Item): void {
  const priced = (item: Item): Item => (item.id === id ? { ...item, askingPriceCents } : item);
  client.setQueriesData<WindowedData<Item>>(
    { queryKey: queryKeyOf(itemSearchRoutes.inCollection) },
    (data) =>
      data?.pages && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(priced) })),
      },
  );
  for (const route of [itemRoutes.get, itemSearchRoutes.own])
    void client.invalidateQueries({ queryKey: queryKeyOf(route) });
}

async function savePrice(client: QueryClient, item: Item, currency: string): Promise<void> {
  const typed = typedFor(item.id);
  if (!typed || typed.saving) return;
  const { text } = typed;
  const amount = text.trim() === '' ? { cents: null } : parseAmount(text, currency);
  if ('problem' in amount) return setTyped(item.id, { text, error: amount.problem });
  const sent = { text, saving: true };
  setTyped(item.id, sent);
  try {
    showPrice(
      client,
      await call(itemRoutes.edit, { params: { id: item.id }, body: { askingPriceCents: amount.cents } }),
    );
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
