import { WANT_LIMITS, wantRoutes } from '@vitrine/domain/market/wants';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { announceError } from '@/hooks/feedback';
import { useApiPages } from '@/hooks/use_api';
import { useWantWrite } from '@/hooks/wants/use_wants';
import { WantRow } from './want_row';

/** For a sheet: the Undo of a closing whose note was missed. */
export function ClosedWants(): ReactNode {
  const closed = useApiPages(wantRoutes.closed, {});
  const reopen = useWantWrite(wantRoutes.reopen);
  return (
    <Loaded query={closed}>
      {(wants) => (
        <Column gap="none">
          <Text color="muted">
            A want closes when you add its piece, and stays here for {WANT_LIMITS.undoDays} days.
            {wants.length === 0 && ' None has closed lately.'}
          </Text>
          {wants.map((want) => (
            <WantRow
              key={want.id}
              want={want}
              trailing={
                <Text weight="bold" color="accent">
                  Want again
                </Text>
              }
              onPress={() => reopen.mutate({ body: { ids: [want.id] } }, { onError: announceError })}
            />
          ))}
          {closed.hasNextPage && (
            <Button
              variant="quiet"
              label="Show more"
              busy={closed.isFetchingNextPage}
              onPress={() => closed.fetchNextPage()}
            />
          )}
        </Column>
      )}
    </Loaded>
  );
}
