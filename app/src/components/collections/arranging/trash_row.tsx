import type { TrashEntry } from '@vitrine/domain/collections/trash';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use_online';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { ItemPicture } from '../item_picture';
import { selectableProps, SelectionMark, type ItemPress } from '../item_tile';

const LAST_DAYS = 3;

export function TrashRow({
  entry,
  selected,
  onRestore,
  ...press
}: ItemPress & { entry: TrashEntry; onRestore(): void }): ReactNode {
  const styles = useStyles();
  const online = useOnline();
  const { name, kind, category, photoUrl, size, home, daysLeft } = entry;
  const origin =
    kind === 'collection' ? countOf(size, 'item') : `${size > 1 ? `×${size} · ` : ''}From ${home}`;
  const urgent = daysLeft <= LAST_DAYS;
  return (
    <Row testID="trash-row" style={styles.row}>
      <Tappable label={null} style={styles.target} {...selectableProps(selected)} {...press}>
        {selected !== undefined && <SelectionMark selected={selected} />}
        <ItemPicture item={{ category, photoUrls: photoUrl ? [photoUrl] : [] }} edge={52} />
        <Column gap="none" grow>
          <Text size="small" weight="bold" numberOfLines={1}>
            {name}
          </Text>
          <Text size="caption" color="muted" numberOfLines={1}>
            {origin}
          </Text>
          <Text size="caption" weight={urgent ? 'bold' : 'regular'} color={urgent ? 'danger' : 'muted'}>
            {daysLeft > 1 ? `${daysLeft} days left` : 'Last day'}
          </Text>
        </Column>
      </Tappable>
      {selected === undefined && (
        <IconButton
          icon="restore"
          color="accent"
          label={`Restore ${name}`}
          disabled={!online}
          onPress={onRestore}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
