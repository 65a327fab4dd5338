import type { Category } from '../../core/categories.ts';
import type { Condition } from '../conditions.ts';
import type { Details } from '../item_fields.ts';

/** An item as it stands in the editor. The keys are the API's, so that its errors find their fields. */
export interface TypedItem {
  collectionId: string;
  title: string;
  category: Category | null;
  condition: Condition | null;
  year: string;
  notes: string;
  quantity: string;
  tags: string;
  details: Details;
  grade: { grader: string; grade: string };
  barcode: string;
  askingPriceCents: string;
  private: {
    pricePaidCents: string;
    valueCents: string;
    currency: string;
    acquiredOn: string;
    location: string;
    note: string;
    certificate: string;
    fields: { name: string; value: string }[];
  };
}

export function blankItem(collectionId = ''): TypedItem {
  return {
    collectionId,
    title: '',
    category: null,
    condition: null,
    year: '',
    notes: '',
    quantity: '1',
    tags: '',
    details: {},
    grade: { grader: '', grade: '' },
    barcode: '',
    askingPriceCents: '',
    private: {
      pricePaidCents: '',
      valueCents: '',
      currency: '',
      acquiredOn: '',
      location: '',
      note: '',
      certificate: '',
      fields: [],
    },
  };
}
