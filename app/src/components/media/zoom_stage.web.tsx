import { useState, type MouseEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/photo';
import type { ZoomStageProps } from './zoom_stage';

const ZOOM = 3;
const frame = { flex: 1, minHeight: 0, overflow: 'auto' } as const;
const surface = {
  display: 'block',
  position: 'relative',
  padding: 0,
  border: 0,
  background: 'none',
} as const;

/** A click zooms in on its spot, and the browser's own scrolling pans, by touch, wheel or keys. */
export default function ZoomStage({ url, label }: ZoomStageProps): ReactNode {
  const [zoomed, setZoomed] = useState(false);
  const size = zoomed ? `${ZOOM * 100}%` : '100%';

  function toggle({ currentTarget, clientX, clientY, detail }: MouseEvent<HTMLElement>): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    // A press of a key has no spot, and zooms in on the middle.
    const [x, y] = detail === 0 ? [width / 2, height / 2] : [clientX - left, clientY - top];
    setZoomed(!zoomed);
    requestAnimationFrame(() => currentTarget.parentElement?.scrollTo(x * (ZOOM - 1), y * (ZOOM - 1)));
  }

  return (
    <div style={frame}>
      <button
        aria-label={zoomed ? 'Zoom out' : 'Zoom in'}
        onClick={toggle}
        style={{ ...surface, width: size, height: size, cursor: zoomed ? 'zoom-out' : 'zoom-in' }}
      >
        <Photo url={url} size="large" label={label} style={StyleSheet.absoluteFill} />
      </button>
    </div>
  );
}
