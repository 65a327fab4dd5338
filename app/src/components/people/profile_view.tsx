import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CollectionShelves } from '@/components/collections/collection_shelves';
import { ProfileListings } from '@/components/listings/profile_listings';
import { ProfilePosts } from '@/components/posts/profile_posts';
import { choicesOf } from '@/components/ui/controls/chip';
import { Column } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Segments } from '@/components/ui/controls/segments';
import { ProfileSets } from '@/components/wants/profile_sets';
import { usePerson } from '@/hooks/people/use_people';
import { space } from '@/theme/theme';
import { ProfileHeader } from './profile_header';
import { FavouritePieces } from '@/components/collections/favourite_pieces';

const TABS = {
  collections: CollectionShelves,
  sets: ProfileSets,
  posts: ProfilePosts,
  listings: ProfileListings,
};
const TAB_CHOICES = choicesOf({
  collections: 'Collections',
  sets: 'Sets',
  posts: 'Posts',
  listings: 'Listings',
});

export function ProfileView({ userId, as }: { userId: string; as?: 'visitor' }): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('collections');
  const Tab = TABS[tab];
  return (
    <Loaded query={usePerson(userId)} skeleton="page">
      {(person) => (
        <Tab
          userId={userId}
          as={as}
          header={
            <Column gap="sm" style={styles.header}>
              <ProfileHeader person={person} as={as} />
              <FavouritePieces userId={userId} as={as} />
              <Segments choices={TAB_CHOICES} value={tab} onChange={setTab} />
            </Column>
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.lg, paddingBottom: space.md } });
