import { conditionText } from '@vitrine/domain/collections/items';
import { groupOf } from '@vitrine/domain/collections/item_fields';
import type { Suggestion } from '@vitrine/domain/collections/suggestion';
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
import { factsOf } from './named_row';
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

function NamedPiece({ named }: { named: Suggestion }): ReactNode {
  const needs = [
    named.wanted && 'On your wants',
    named.fillsGap && `Missing from your ${groupOf(named.details)} set`,
  ];
  return (
    <Column gap="xs">
      <Text size="title" weight="bold">
        {named.sure ? named.title : `It may be ${named.title}`}
      </Text>
      {factsOf(named) ? <Text color="muted">{factsOf(named)}</Text> : null}
      {needs.map(
        (need) =>
          need && (
            <Row key={need} gap="xs">
              <Icon name="star" size={18} color="accent" />
              <Text weight="bold" color="accent" style={styles.place}>
                {need}
              </Text>
            </Row>
          ),
      )}
    </Column>
  );
}

interface Props {
  answer: Matches;
  /** Left out when a barcode was asked about. */
  photoUrl?: string;
}

export function OwnAnswer({ answer: { matches, unreadPhotos, named }, photoUrl }: Props): ReactNode {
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
      {owned.length === 0 && named && <NamedPiece named={named} />}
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
              ? 'If you expected one, move closer and avoid glare.'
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
