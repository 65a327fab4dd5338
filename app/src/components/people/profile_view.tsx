import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CollectionShelves } from '@/components/collections/collection_shelves';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { usePerson } from '@/hooks/people/use_people';
import { space } from '@/theme/theme';
import { ProfileHeader } from './profile_header';

export function ProfileView({ userId }: { userId: string }): ReactNode {
  return (
    <Loaded query={usePerson(userId)} skeleton="page">
      {(person) => (
        <CollectionShelves
          userId={userId}
          header={
            <Column style={styles.header}>
              <ProfileHeader person={person} />
            </Column>
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.lg, paddingBottom: space.md } });
