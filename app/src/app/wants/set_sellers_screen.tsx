import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { Sellers } from '@/components/wants/match_lists';
import { useChecklist } from '@/hooks/checklists/use_sets';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

export default function SetSellersScreen({ params }: ScreenProps<'SetSellers'>): ReactNode {
  const variants = params.variants !== 'false';
  const list = useChecklist(params.id).data;
  const { total = 0, owned = 0 } = (variants ? list?.withVariants : list) ?? {};
  return (
    <Screen title="Who has them">
      <Sellers
        of={{ checklistId: params.id, variants }}
        outOf={total - owned}
        header={
          <Text color="muted" style={styles.lead}>
            What you are missing from {list?.name ?? 'this set'}
          </Text>
        }
        empty={
          <EmptyState
            icon="storefront-outline"
            title="None is for sale now"
            message="Want them, and you get an alert when one is."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ lead: { paddingVertical: space.md } });
