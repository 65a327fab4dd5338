import type { Item } from '@vitrine/domain/collections/items';
import {
  countVotes,
  RARITIES,
  RARITY_LABELS,
  rarityOf,
  type Rarity,
  type RarityVotes,
} from '@vitrine/domain/social/sharing';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { RadioList } from '@/components/ui/forms/radio_list';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useReactions } from '@/hooks/sharing/use_reactions';
import { useViewAs } from '@/hooks/sharing/use_view_as';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { space, TOUCH_TARGET, type ColorRole } from '@/theme/theme';

const RARITY_COLORS: Record<Rarity, ColorRole> = {
  common: 'muted',
  uncommon: 'success',
  rare: 'info',
  grail: 'danger',
};

interface VoteProps {
  votes: RarityVotes;
  myVote: Rarity | null;
  /** Without it, the votes are only shown. */
  onVote?(rarity: Rarity | null): void;
}

function RarityButton({ votes, myVote, onVote }: VoteProps): ReactNode {
  const [open, setOpen] = useState(false);
  const verdict = rarityOf(votes);
  const choices = RARITIES.map((value) => ({
    value,
    label: RARITY_LABELS[value],
    hint: countOf(votes[value], 'vote'),
  }));
  const choose = (rarity: Rarity | null): void => {
    setOpen(false);
    onVote?.(rarity);
  };
  return (
    <>
      <Tappable label={null} style={styles.control} onPress={() => setOpen(true)}>
        <Text>Rarity</Text>
        {verdict && (
          <Text weight="bold" color={RARITY_COLORS[verdict]}>
            {RARITY_LABELS[verdict]}
          </Text>
        )}
        <Text size="small" color="muted">
          {verdict ? countOf(countVotes(votes), 'vote') : 'No votes yet'}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Tappable>
      <Sheet open={open} title="Rarity" onClose={() => setOpen(false)}>
        {onVote ? (
          <RadioList label="How hard is it to find?" choices={choices} value={myVote} onChange={choose} />
        ) : (
          choices.map(({ label, hint }) => <FactRow key={label} label={label} value={hint} />)
        )}
        {onVote && myVote && (
          <Button variant="quiet" label="Take my vote back" onPress={() => choose(null)} />
        )}
      </Sheet>
    </>
  );
}

interface Props {
  item: Pick<Item, 'id' | 'ownerId'>;
  linkKey?: string;
}

/** The like and the rarity vote. The owner sees the counts, and who liked. */
export function ItemReactions({ item, linkKey }: Props): ReactNode {
  const { reactions, setLiked, setVote } = useReactions(item.id, linkKey);
  const isOwner = useMe().id === item.ownerId;
  const navigation = useNavigate();
  const online = useOnline();
  const viewAs = useViewAs();
  if (!reactions) return <Row style={styles.control} />;
  const { likeCount, likedByMe, rarityVotes, myVote } = reactions;
  return (
    <Row spread>
      {isOwner && !viewAs.as ? (
        <Tappable
          label={null}
          style={styles.control}
          onPress={() => navigation.push('Likes', { id: item.id })}
        >
          <Icon name="heart" color="danger" />
          <Text weight="bold">{countOf(likeCount, 'like')}</Text>
          <Icon name="chevron-right" size={20} />
        </Tappable>
      ) : (
        <Tappable
          label={`${likedByMe ? 'Unlike' : 'Like'}, ${formatCount(likeCount)}`}
          disabled={!online || isOwner}
          style={styles.control}
          onPress={() => setLiked(!likedByMe)}
        >
          <Icon name={likedByMe ? 'heart' : 'heart-outline'} color="danger" />
          <Text weight="bold">{formatCount(likeCount)}</Text>
        </Tappable>
      )}
      {rarityVotes && (
        <RarityButton votes={rarityVotes} myVote={myVote} onVote={online && !isOwner ? setVote : undefined} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
});
