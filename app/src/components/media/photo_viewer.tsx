import type { Category } from '@vitrine/domain/core/categories';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ItemPicture } from '@/components/collections/item_picture';
import { Row } from '@/components/ui/layout/layout';
import { Photo } from '@/components/ui/photo';
import { Tappable } from '@/components/ui/controls/tappable';
import { usePageWidth } from '@/hooks/use_page_width';
import { BORDER, space } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';
import { PhotoSteps } from './photo_steps';
import { PhotoZoom } from './photo_zoom';

const HEIGHT = 280;

interface Props {
  urls: readonly string[];
  placeholders?: readonly string[];
  category: Category;
}

/** An item's photos on its kind's colour: swipe between them, and tap one to zoom. */
export function PhotoCarousel({ urls, placeholders, category }: Props): ReactNode {
  const { kindColors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(usePageWidth());
  const [shown, setShown] = useState(0);
  const [zoomed, setZoomed] = useState<number | null>(null);
  const { fill, edge } = kindColors[category];
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const pages = useRef<(ComponentRef<typeof View> | null)[]>([]);
  const hasFocus = useRef(false);

  function step(by: number): void {
    const next = (shown + by + urls.length) % urls.length;
    setShown(next);
    strip.current?.scrollTo({ x: next * width, animated: false });
    // So that Enter zooms in on the photo that is in view.
    if (hasFocus.current) pages.current[next]?.focus();
  }

  return (
    <View
      // A covered screen is laid out at size zero.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.panel, { backgroundColor: fill, borderColor: edge }]}
    >
      {urls.length === 0 ? (
        <View style={styles.missing}>
          <ItemPicture item={{ category, photoUrls: urls }} edge={HEIGHT / 2} />
        </View>
      ) : (
        <PhotoSteps onStep={urls.length > 1 ? step : undefined}>
          <ScrollView
            ref={strip}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
          >
            {urls.map((url, index) => (
              <Tappable
                key={index}
                ref={(page) => void (pages.current[index] = page)}
                tabIndex={index === shown ? 0 : -1}
                onFocus={() => (hasFocus.current = true)}
                onBlur={() => (hasFocus.current = false)}
                label={`Zoom in on photo ${index + 1} of ${urls.length}`}
                onPress={() => setZoomed(index)}
                style={[styles.page, { width }]}
              >
                <Photo url={url} size="medium" placeholder={placeholders?.[index]} style={styles.photo} />
              </Tappable>
            ))}
          </ScrollView>
        </PhotoSteps>
      )}
      <Row aria-hidden style={styles.dots}>
        {urls.length > 1 &&
          urls.map((_, index) => (
            <View key={index} style={[styles.dot, index === shown && styles.current]} />
          ))}
      </Row>
      {zoomed !== null && <PhotoZoom urls={urls} first={zoomed} onClose={() => setZoomed(null)} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { paddingTop: space.lg, borderBottomWidth: BORDER },
  missing: { alignItems: 'center' },
  page: { paddingHorizontal: space.lg },
  photo: { height: HEIGHT },
  dots: { height: space.xl, justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1, borderColor: colors.text },
  current: { backgroundColor: colors.text },
}));
