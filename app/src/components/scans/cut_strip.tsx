import { centreOf, scaleQuad, sizeOf, type Quad } from '@vitrine/domain/collections/quads';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Tappable } from '@/components/ui/controls/tappable';
import type { CutsState } from '@/hooks/scans/cut_editing';
import { orderedCuts, type ScannedPage } from '@/hooks/scans/use_page_scan';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const EDGE = 60;

/** Until the server cuts it: the page, moved and turned behind a window. Perspective is left as it is. */
function Preview({ page, corners }: { page: ScannedPage; corners: Quad }): ReactNode {
  const styles = useStyles();
  const quad = scaleQuad(corners, page.width, page.height);
  const size = sizeOf(quad);
  const scale = EDGE / Math.max(size.width, size.height);
  const [[x, y], [first, second]] = [centreOf(quad), quad];
  const rotate = `${-Math.atan2(second[1] - first[1], second[0] - first[0])}rad`;
  const placed = {
    left: -x * scale,
    top: -y * scale,
    width: page.width * scale,
    height: page.height * scale,
  };
  return (
    <View style={[styles.window, { width: size.width * scale, height: size.height * scale }]}>
      <View style={[styles.pivot, { transform: [{ rotate }] }]}>
        <Photo url={page.shown} size="large" style={[styles.page, placed]} />
      </View>
    </View>
  );
}

interface Props {
  page: ScannedPage;
  state: CutsState;
  onSelect(index: number): void;
}

export function CutStrip({ page, state, onSelect }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Cuts"
      style={styles.strip}
      contentContainerStyle={styles.cuts}
    >
      {orderedCuts(page, state.cuts).map((cut, place) => {
        const index = state.cuts.indexOf(cut);
        const selected = index === state.selected;
        return (
          <Tappable
            key={index}
            role="radio"
            aria-checked={selected}
            label={`Cut ${place + 1}`}
            onPress={() => onSelect(index)}
            style={[styles.cut, selected && styles.selected]}
          >
            {cut.url ? (
              <Photo url={cut.url} style={styles.photo} />
            ) : (
              <Preview page={page} corners={cut.corners} />
            )}
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  cuts: { gap: space.xs, paddingHorizontal: space.lg },
  cut: {
    width: EDGE + 4 * BORDER,
    height: EDGE + 4 * BORDER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2 * BORDER,
    borderColor: colors.background,
    backgroundColor: colors.mount,
  },
  selected: { borderColor: colors.trim },
  photo: { width: EDGE, height: EDGE },
  window: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  pivot: { width: 1, height: 1 },
  page: { position: 'absolute' },
}));
