import { zodResolver } from '@hookform/resolvers/zod';
import type { Item } from '@vitrine/domain/collections/items';
import { formatDate } from '@vitrine/domain/core/dates';
import { saleForm, type TypedSale } from '@vitrine/domain/collections/sale_form';
import { saleRoutes, type NewSale, type Sale } from '@vitrine/domain/collections/sales';
import { countOf } from '@vitrine/domain/core/wording';
import { formatISO } from 'date-fns/formatISO';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation, useApiPages, type PagedQuery } from '@/hooks/use_api';
import { useCurrency } from '@/hooks/use_server_info';
import { showOnForm } from '@/utils/form_errors';

export function useSales(id: string): PagedQuery<Sale> {
  return useApiPages(saleRoutes.ofItem, { params: { id }, query: { limit: 10 } });
}

export function useUndoSale(): (id: string) => void {
  const undo = useApiMutation(saleRoutes.undo);
  return (id) =>
    void undo.mutateAsync({ params: { id } }).then(() => announceSaved('Sale undone.'), announceError);
}

function blankSale(): TypedSale {
  return { kind: 'sold', quantity: '1', soldOn: formatDate(formatISO(new Date())), priceCents: '', note: '' };
}

interface SaleFormControls {
  form: UseFormReturn<TypedSale, unknown, NewSale>;
  saving: boolean;
  save(): void;
}

export function useSaleForm(item: Item, onSaved: () => void): SaleFormControls {
  const currency = useCurrency();
  const form = useForm<TypedSale, unknown, NewSale>({
    resolver: zodResolver(saleForm(item.private?.currency ?? currency, currency)),
    defaultValues: blankSale(),
  });
  const record = useApiMutation(saleRoutes.record);
  const undo = useUndoSale();

  function finish({ id, kind, quantity }: Sale): void {
    announceSaved(`${countOf(quantity, 'piece')} recorded as ${kind}.`, {
      label: 'Undo',
      onPress: () => undo(id),
    });
    form.reset(blankSale());
    onSaved();
  }

  const submit = form.handleSubmit((body) =>
    record.mutateAsync({ params: { id: item.id }, body }).then(finish, (error) => showOnForm(form, error)),
  );
  return { form, saving: record.isPending, save: () => void submit() };
}
