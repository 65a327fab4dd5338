import type { KeyboardEvent, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/controls/tappable';
import { BORDER, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { PhotoStepsProps } from './photo_steps';

const KEYS: Partial<Record<string, 1 | -1>> = { ArrowLeft: -1, ArrowRight: 1 };
const ARROWS = [
  { by: -1, label: 'Previous photo', icon: 'chevron-left', side: { left: 0 } },
  { by: 1, label: 'Next photo', icon: 'chevron-right', side: { right: 0 } },
] as const;
const frame = { position: 'relative' } as const;

/** Arrows over the photos, and the arrow keys, for those who cannot swipe. */
export function PhotoSteps({ onStep, children }: PhotoStepsProps): ReactNode {
  const styles = useStyles();
  function stepByKey(event: KeyboardEvent): void {
    const by = KEYS[event.key];
    // With Alt or Command, an arrow goes through the browser's history.
    if (!by || !onStep || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(by);
  }

  return (
    <div style={frame} onKeyDown={stepByKey}>
      {children}
      {onStep &&
        ARROWS.map(({ by, label, icon, side }) => (
          <Tappable
            key={by}
            repeatable
            label={label}
            onPress={() => onStep(by)}
            style={[styles.target, side]}
          >
            <View style={styles.arrow}>
              <Icon name={icon} />
            </View>
          </Tappable>
        ))}
    </div>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    position: 'absolute',
    top: '50%',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginTop: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arrow: { borderWidth: BORDER, borderColor: colors.line, backgroundColor: colors.background },
}));
