import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { Choice } from './chip';
import { Tappable } from './tappable';
import { Text } from '@/components/ui/text';

interface Props<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Tabs within a screen. They scroll when they do not fit. */
export function Segments<Value>({ choices, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const bar = useRef<ComponentRef<typeof ScrollView>>(null);
  const windowWidth = useWindowDimensions().width;
  // A screen can open on a tab that is past the edge.
  const reveal = ({ x, width }: LayoutRectangle): void =>
    bar.current?.scrollTo({ x: Math.max(0, x + width + TOUCH_TARGET - windowWidth), animated: false });
  return (
    <ScrollView
      ref={bar}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Tappable
            key={choice.label}
            role="tab"
            label={choice.label}
            aria-selected={selected}
            onPress={() => onChange(choice.value)}
            onLayout={({ nativeEvent }) => selected && reveal(nativeEvent.layout)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text weight={selected ? 'bold' : 'semibold'} color={selected ? 'text' : 'muted'}>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 4,
    borderColor: colors.rule,
  },
  selected: { borderColor: colors.trim },
}));
