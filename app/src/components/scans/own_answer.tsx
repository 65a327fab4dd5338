import { conditionText } from '@vitrine/domain/collections/items';
import type { Match, Matches } from '@vitrine/domain/collections/scans';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import { PhotoInHand } from './photo_in_hand';
import { SideBySide } from './side_by_side';

function MatchCard({ match, photoUrl }: { match: Match; photoUrl?: string }): ReactNode {
  const { kindColors } = useTheme();
  const { navigate } = useNavigate();
  const { item } = match;
  const { fill, edge } = kindColors[item.category];
  const facts = [
    `×${formatCount(item.quantity)} in ${match.collectionName}`,
    conditionText(item),
    item.details.variant,
  ];
  return (
    <Column gap="sm" style={[styles.card, { backgroundColor: fill, borderColor: edge }]}>
      <SideBySide photoUrl={photoUrl} match={match} />
      <Row>
        <Column gap="none" grow>
          <Text weight="bold">{item.title}</Text>
          <Text size="small">{facts.filter(Boolean).join(' · ')}</Text>
          {item.private?.location ? (
            <Row gap="xs">
              <Icon name="lock" size={14} label="Only you see this" />
              <Text
                size="small"
                weight="semibold"
                style={styles.place}
              >{`Kept in ${item.private.location}`}</Text>
            </Row>
          ) : null}
        </Column>
        <Button compact variant="secondary" label="Open" onPress={() => navigate('Item', { id: item.id })} />
      </Row>
    </Column>
  );
}

interface Props {
  answer: Matches;
  /** Left out when a barcode was asked about. */
  photoUrl?: string;
}

export function OwnAnswer({ answer: { matches, unreadPhotos }, photoUrl }: Props): ReactNode {
  const owned = matches.filter((match) => match.verdict === 'owned');
  const cards = (verdict: Match['verdict']): ReactNode =>
    matches
      .filter((match) => match.verdict === verdict)
      .map((match) => <MatchCard key={match.item.id} match={match} photoUrl={photoUrl} />);
  return (
    <Column aria-live="polite">
      {owned.length > 0 && (
        <Row>
          <Icon name="check-decagram" size={28} color="success" />
          <Text role="heading" aria-level={2} size="display" weight="bold" color="success">
            You own this
          </Text>
        </Row>
      )}
      {cards('owned')}
      {matches.length > owned.length && (
        <SectionTitle>{owned.length > 0 ? 'Also similar' : 'No sure match, but compare these'}</SectionTitle>
      )}
      {cards('similar')}
      {matches.length === 0 && photoUrl && <PhotoInHand url={photoUrl} />}
      {matches.length === 0 && (
        <EmptyState
          icon="magnify-close"
          title="No match in your collections"
          message={
            photoUrl
              ? 'Only items with a photo can be found this way. If you expected one, move closer and avoid glare.'
              : 'None of your items has this barcode. Try a photo of the front.'
          }
        />
      )}
      {unreadPhotos > 0 && (
        <Text size="small" color="muted" centered>
          {`${countOf(unreadPhotos, 'new photo')} could not be searched yet. Try again in a few minutes.`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER, padding: space.md },
  place: { flexShrink: 1 },
});
