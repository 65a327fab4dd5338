import type { ViewQuery } from '@vitrine/domain/collections/collections';
import { firstPocketOf } from '@vitrine/domain/collections/pocket_rules';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { useBinderPage } from '@/hooks/collections/binder/use_binder';
import { useGrowingCount } from '@/hooks/use_growing_count';
import { useCurrency } from '@/hooks/use_server_info';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { Pocket, type SharedByPockets } from './pocket';

/** Pictures are drawn a few at a time, between the frames of a turn. */
const POCKETS_AT_A_TIME = 3;

export interface PageProps extends SharedByPockets {
  collectionId: string;
  view: ViewQuery;
  /** The pocket that is picked, or null for none. Given only while arranging, when empty pockets can be pressed too. */
  picked?: number | null;
}

export const BinderPage = memo(function BinderPage({
  collectionId,
  view,
  page,
  picked,
  ...shared
}: PageProps & { page: number }): ReactNode {
  const styles = useStyles();
  const currency = useCurrency();
  const query = useBinderPage(collectionId, view, page, shared.geometry.perPage);
  const items = shownData(query)?.items;
  const { perPage, pages, page: size } = shared.geometry;
  const drawn = useGrowingCount(items ? perPage : 0, POCKETS_AT_A_TIME);
  const pockets = Array.from({ length: drawn }, (_, at) => firstPocketOf(page, perPage) + at);
  const failed = !items && (query.error !== null || query.isPaused);
  return (
    <View
      role="group"
      aria-label={`Page ${page}`}
      aria-busy={drawn < perPage && !failed}
      style={[size, styles.page]}
    >
      <View
        style={[
          styles.sheet,
          pages === 2 && page % 2 === 1 ? styles.left : styles.right,
          !items && styles.loading,
        ]}
      />
      {failed ? (
        <Loaded query={query}>{() => null}</Loaded>
      ) : (
        pockets.map((pocket) => (
          <Pocket
            key={pocket}
            pocket={pocket}
            item={items?.find((item) => item.pocket === pocket)}
            currency={currency}
            picked={picked === undefined ? undefined : picked === pocket}
            {...shared}
          />
        ))
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  page: { justifyContent: 'center' },
  sheet: {
    position: 'absolute',
    inset: 0,
    borderWidth: BORDER,
    borderRadius: space.xs,
    borderColor: colors.trim,
    backgroundColor: colors.binder,
  },
  loading: { backgroundColor: colors.field },
  left: { borderTopLeftRadius: space.lg, borderBottomLeftRadius: space.lg, right: 1 },
  right: { borderTopRightRadius: space.lg, borderBottomRightRadius: space.lg, left: 1 },
}));
