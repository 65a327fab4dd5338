import type { Item } from '@vitrine/domain/collections/items';
import type { UserSummary } from '@vitrine/domain/core/accounts';
import { formatMoney } from '@vitrine/domain/core/money';
import { formatCount } from '@vitrine/domain/core/wording';
import type { Matched } from '@vitrine/domain/market/wants';
import { numberOf } from '@vitrine/domain/collections/item_fields';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EntrySlot } from '@/components/checklists/entry_slot';
import { ReputationLine } from '@/components/reviews/reputation_line';
import { Avatar } from '@/components/ui/avatar';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { useCurrency } from '@/hooks/use_server_info';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const PIECE_WIDTH = 66;

function Piece({ item }: { item: Item }): ReactNode {
  const navigation = useNavigate();
  const styles = useStyles();
  const currency = useCurrency();
  const {
    id,
    title,
    details,
    photoUrls: [photoUrl = null],
  } = item;
  const cents = item.listing?.priceCents ?? item.askingPriceCents;
  const price = cents === null ? 'No price' : formatMoney(cents, currency);
  return (
    <Tappable
      label={`${title}, ${price}`}
      style={styles.piece}
      onPress={() => navigation.push('Item', { id })}
    >
      <EntrySlot
        category={item.category}
        entry={{
          number: numberOf(details) ?? '',
          name: title,
          variant: '',
          pieces: 1,
          item: { id, title, photoUrl },
        }}
      />
      <Text size="caption" color="muted" centered numberOfLines={1}>
        {price}
      </Text>
    </Tappable>
  );
}

interface Props {
  person: UserSummary;
  match: Matched;
  /** Such as "14 of your 22". The price follows it. */
  headline: string;
  /** Said when they also match the other way round. */
  bothWays: string;
  /** The buttons. */
  children: ReactNode;
}

export function MatchCard({ person, match, headline, bothWays, children }: Props): ReactNode {
  const navigation = useNavigate();
  const styles = useStyles();
  const currency = useCurrency();
  const { count, totalCents, unpriced, items, inReturn } = match;
  return (
    <Column gap="sm" style={styles.card} testID="match-card">
      <Column gap="none">
        <Tappable label={null} onPress={() => navigation.push('User', { id: person.id })}>
          <Row style={styles.person}>
            <Avatar user={person} />
            <Text weight="bold" numberOfLines={1} style={styles.handle}>
              @{person.handle}
            </Text>
          </Row>
        </Tappable>
        <Column style={styles.record}>
          <ReputationLine userId={person.id} />
        </Column>
      </Column>
      <Text weight="bold">
        {unpriced < count ? `${headline} · ${formatMoney(totalCents, currency)}` : headline}
        {unpriced > 0 && (
          <Text size="small" color="muted">
            {unpriced < count ? ` + ${formatCount(unpriced)} with no price` : ' · no prices yet'}
          </Text>
        )}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row>
          {items.map((item) => (
            <Piece key={item.id} item={item} />
          ))}
          {count > items.length && (
            <Text weight="bold" color="muted" centered style={styles.piece}>
              +{formatCount(count - items.length)}
            </Text>
          )}
        </Row>
      </ScrollView>
      {inReturn > 0 && (
        <Row gap="xs">
          <Icon name="swap-horizontal" size={18} color="success" />
          <Text size="small" weight="bold">
            {bothWays}
          </Text>
        </Row>
      )}
      <Row gap="md">{children}</Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: space.md, padding: space.md, borderWidth: BORDER, borderColor: colors.line },
  person: { minHeight: TOUCH_TARGET },
  handle: { flex: 1 },
  record: { marginBottom: -space.xs },
  piece: { width: PIECE_WIDTH, gap: BORDER },
}));
