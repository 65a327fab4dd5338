import { lazy, Suspense, type ReactNode } from 'react';
import { Column } from '@/components/ui/layout/layout';
import { useSuggestedCollections } from '@/hooks/discover/use_suggestions';
import { SuggestedCollectors } from './suggested_collectors';

const SuggestedCollections = lazy(() => import('./suggested_collections'));

export function HomeSuggestions(): ReactNode {
  const collections = useSuggestedCollections();
  return (
    <Column gap="lg">
      <SuggestedCollectors />
      <Suspense>{collections.length > 0 && <SuggestedCollections collections={collections} />}</Suspense>
    </Column>
  );
}
