import type { SuggestedUser } from '@vitrine/domain/social/suggestions';
import type { ReactNode } from 'react';
import { FollowButton } from '@/components/people/follow_button';
import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Shelf } from '@/components/ui/layout/shelf';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useSuggestions } from '@/hooks/discover/use_suggestions';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

function CollectorCard({ person }: { person: SuggestedUser }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  return (
    <Column gap="sm" style={styles.card}>
      <Tappable label={null} style={styles.person} onPress={() => navigation.push('User', { id: person.id })}>
        <Avatar user={person} size={48} />
        <Text size="small" weight="bold" numberOfLines={1}>
          {person.handle}
        </Text>
        <Text size="caption" color="muted" centered numberOfLines={2}>
          {person.reason}
        </Text>
      </Tappable>
      <FollowButton compact person={person} />
    </Column>
  );
}

/** With its own title. It belongs in a column that has the page's margins. */
export function SuggestedCollectors(): ReactNode {
  const query = useSuggestions();
  return (
    <Column gap="sm">
      <SectionTitle>Suggested collectors</SectionTitle>
      <Loaded query={query} skeleton="tiles">
        {(people) =>
          people.length > 0 ? (
            <Shelf
              entries={people}
              render={(person) => <CollectorCard person={person} />}
              onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            />
          ) : (
            <Text color="muted">Nobody to suggest yet. Share your profile to bring your friends in.</Text>
          )
        }
      </Loaded>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexGrow: 1, padding: space.sm, borderWidth: BORDER, borderColor: colors.line },
  person: { flexGrow: 1, alignItems: 'center', gap: space.xs },
}));
