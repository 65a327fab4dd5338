import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { messageOf, RequestError } from '@/utils/request_error';

const LISTINGS_SHOWN = 5;
const Held = z.object({ listings: z.array(z.object({ id: z.string(), title: z.string() })) });

interface Props {
  error: Error | null;
  onOpenListing(id: string): void;
  onSkipListed?(): void;
}

/** Why nothing was changed, with the way to each listing that is in the way. */
export function Refusal({ error, onOpenListing, onSkipListed }: Props): ReactNode {
  const styles = useStyles();
  if (!error) return null;
  const listings = Held.safeParse(error instanceof RequestError && error.body).data?.listings ?? [];
  return (
    <Column gap="sm" style={styles.box}>
      <ErrorText message={messageOf(error)} />
      {listings.length > 0 && (
        <Column gap="none">
          {listings.slice(0, LISTINGS_SHOWN).map(({ id, title }) => (
            <ListRow
              key={id}
              icon="gavel"
              label={title}
              hint="Open the listing"
              trailing={<Icon name="chevron-right" />}
              onPress={() => onOpenListing(id)}
            />
          ))}
        </Column>
      )}
      {listings.length > 0 && onSkipListed && (
        <Button needsNetwork variant="secondary" label="Leave out listed items" onPress={onSkipListed} />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: { padding: space.md, borderWidth: BORDER, borderColor: colors.danger },
}));
