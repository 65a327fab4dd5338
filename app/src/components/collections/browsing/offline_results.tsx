import { searchTexts } from '@vitrine/domain/collections/text_search';
import { countOf } from '@vitrine/domain/core/wording';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Text } from '@/components/ui/text';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import { useStoredIndex, type StoredIndex } from '@/hooks/collections/browsing/use_stored_index';
import { useNavigate } from '@/hooks/use_navigate';
import { narrow, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const MOST_SHOWN = 30;

function Matches({ index, browse }: { index: StoredIndex; browse: Browse }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const { collectionId } = browse.source;
  const entries = collectionId
    ? index.entries.filter((entry) => entry.collectionId === collectionId)
    : index.entries;
  const matches = searchTexts(entries, browse.filters.q ?? '');
  const age = formatDistanceToNowStrict(index.checkedAt, { addSuffix: true });
  return (
    <Column gap="none" style={[narrow, styles.results]}>
      <Row style={styles.notice}>
        <Icon name="cloud-off-outline" size={20} />
        <Column gap="none" grow>
          <Text size="small" weight="bold">
            {`${countOf(matches.length, 'match', 'matches')} among ${countOf(entries.length, 'item')}`}
          </Text>
          <Text size="small">
            {`From this device's index, updated ${age}.${browse.filterCount > 0 ? ' Filters need a connection.' : ''}`}
          </Text>
        </Column>
      </Row>
      {matches.slice(0, MOST_SHOWN).map((entry) => (
        <ListRow
          key={entry.id}
          label={entry.title}
          hint={[entry.facts.join(' · '), [entry.collectionName, entry.place].filter(Boolean).join(' · ')]
            .filter(Boolean)
            .join('\n')}
          trailing={<Text weight="bold">×{entry.quantity}</Text>}
          onPress={() => navigation.push('Item', { id: entry.id })}
        />
      ))}
      {matches.length > MOST_SHOWN && (
        <Text size="small" color="muted" centered style={styles.more}>
          {`These are the first ${MOST_SHOWN}. Type more to narrow them.`}
        </Text>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="magnify"
          title="Nothing matches"
          message="The index has titles, sets, numbers, variants, barcodes and places. Tags and notes need a connection."
        />
      )}
    </Column>
  );
}

/** Answers "do I have this?" without the server. */
export function OfflineResults({ browse }: { browse: Browse }): ReactNode {
  return (
    <Loaded query={useStoredIndex()}>
      {(index) =>
        index ? (
          <Matches index={index} browse={browse} />
        ) : (
          <EmptyState
            icon="cloud-off-outline"
            title="No index on this device yet"
            message="Open Vitrine once with a connection, and search will then work without one."
          />
        )
      }
    </Loaded>
  );
}

const useStyles = createStyles((colors) => ({
  results: { paddingHorizontal: space.md / 2 },
  notice: { padding: space.md, backgroundColor: colors.field },
  more: { padding: space.lg },
}));
