import type { Dispatch, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import type { CutsAction, CutsState } from '@/hooks/scans/cut_editing';
import { narrow, space, TOUCH_TARGET } from '@/theme/theme';
import type { IconName } from '@/types/icon_name';

interface Tool {
  caption: string;
  label: string;
  icon: IconName;
  action: CutsAction;
  disabled?: boolean;
}

export function CutTools({
  state,
  dispatch,
}: {
  state: CutsState;
  dispatch: Dispatch<CutsAction>;
}): ReactNode {
  const noneSelected = state.selected === null;
  const tools: Tool[] = [
    { caption: 'Add', label: 'Add a cut', icon: 'shape-rectangle-plus', action: { type: 'add' } },
    {
      caption: 'Rotate',
      label: noneSelected ? 'Rotate all cuts' : 'Rotate this cut',
      icon: 'rotate-right',
      action: { type: 'rotate' },
      disabled: state.cuts.length === 0,
    },
    {
      caption: 'Remove',
      label: 'Remove this cut',
      icon: 'trash-can-outline',
      action: { type: 'remove' },
      disabled: noneSelected,
    },
    { caption: '3×3', label: 'Lay a 3×3 grid', icon: 'grid', action: { type: 'grid', side: 3 } },
    { caption: '2×2', label: 'Lay a 2×2 grid', icon: 'grid-large', action: { type: 'grid', side: 2 } },
    { caption: 'Whole', label: 'Use the photo whole', icon: 'image-outline', action: { type: 'whole' } },
  ];
  return (
    <Row gap="none" style={[narrow, styles.tools]}>
      {tools.map(({ caption, icon, action, ...tool }) => (
        <Tappable
          key={caption}
          repeatable={action.type === 'rotate'}
          {...tool}
          onPress={() => dispatch(action)}
          style={styles.tool}
        >
          <Icon name={icon} />
          <Text size="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.sm },
  tool: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
