import { askedPage } from '@vitrine/domain/collections/pocket_rules';
import type { ReactNode } from 'react';
import { Arranger } from '@/components/collections/binder/arranger';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollection } from '@/hooks/collections/use_collections';
import type { ScreenProps } from '@/types/screen_params';

export default function ArrangeBinderScreen({ params }: ScreenProps<'ArrangeBinder'>): ReactNode {
  const query = useCollection(params.id);
  const collection = shownData(query);
  if (useMe().id === collection?.ownerId)
    return <Arranger collection={collection} firstPage={askedPage(params.page)} />;
  return (
    <Screen editor title="Arrange">
      <Loaded query={query} skeleton="page">
        {() => (
          <EmptyState
            icon="lock"
            title="Not yours to arrange"
            message="Only its owner can arrange a binder."
          />
        )}
      </Loaded>
    </Screen>
  );
}
