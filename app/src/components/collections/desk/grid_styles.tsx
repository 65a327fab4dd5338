import type { ReactNode } from 'react';
import { fontFamily } from '@/theme/font_family';
import { BORDER, fonts, space, textSizes, TOUCH_TARGET } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';

export const ROW_HEIGHT = TOUCH_TARGET;
export const PICTURE_WIDTH = 56;

/** The grid is plain HTML, since it draws hundreds of cells for each turn of the wheel. */
export function GridStyles(): ReactNode {
  const { colors } = useTheme();
  return (
    <style>{`
      .grid { flex: 1; min-height: 0; overflow: auto; contain: strict; user-select: none; color: ${colors.text};
        font: ${textSizes.small.fontSize}px/${ROW_HEIGHT - 1}px ${fontFamily(fonts.regular)}; font-variant-numeric: tabular-nums; }
      .grid:focus-visible, .grid input:focus-visible { outline: none; }
      .grid * { box-sizing: border-box; }
      .grid [role=rowgroup] { position: relative; min-width: var(--width); }
      .grid [role=row] { display: grid; grid-template: ${ROW_HEIGHT}px / var(--columns); position: absolute; width: 100%; height: ${ROW_HEIGHT}px; }
      .grid [role=row] > * { padding: 0 ${space.sm}px; overflow: clip; min-width: 0; min-height: 0; white-space: nowrap; text-overflow: ellipsis;
        background: ${colors.background}; border-bottom: 1px solid ${colors.rule}; cursor: cell; }
      .grid.overflowing [role=row] > :nth-child(-n+2) { position: sticky; left: 0; z-index: 1; }
      .grid.overflowing [role=row] > :nth-child(2) { left: ${PICTURE_WIDTH}px; border-right: 1px solid ${colors.rule}; }
      .grid [role=row] > :nth-child(2) { font-family: ${fontFamily(fonts.bold)}; }
      .grid [role=rowgroup].head { position: sticky; top: 0; z-index: 3; height: ${ROW_HEIGHT}px; font-family: ${fontFamily(fonts.bold)}; }
      .grid .head [role=row] > * { border-bottom: ${BORDER}px solid ${colors.line}; cursor: default; }
      .grid button, .grid .label { display: flex; align-items: center; gap: 2px; width: 100%; height: 100%; padding: 0; border: 0;
        background: none; color: inherit; font: inherit; }
      .grid button { cursor: pointer; }
      .grid button:hover { color: ${colors.accent}; }
      .grid .picture button { justify-content: flex-end; }
      .grid img { width: 32px; height: 36px; object-fit: contain; }
      .grid .numeric { text-align: right; }
      .grid .numeric > button, .grid .numeric > .label { justify-content: flex-end; }
      .grid [aria-busy=true] > :nth-child(2):empty::after { content: ''; display: inline-block; width: 60%; height: 12px; background: ${colors.field}; }
      .grid .noted { line-height: 20px; }
      .grid .listed { float: left; }
      .grid [role=gridcell].private { background-color: ${colors.field}; }
      .grid [role=gridcell][aria-selected=true]:not(.cursor) { background-image: linear-gradient(${colors.trim}30 0 0); }
      .grid .cursor { box-shadow: inset 0 0 0 1px ${colors.muted}; }
      .grid:focus-within .cursor { box-shadow: inset 0 0 0 ${BORDER}px ${colors.accent}; }
      .grid .unsaved { color: ${colors.muted}; }
      .grid [aria-invalid=true] { color: ${colors.danger}; text-decoration: underline wavy; }
      .grid [role=row] > .editing { position: relative; overflow: visible; z-index: 2 !important; }
      .grid input { width: 100%; padding: 0; border: 0; background: none; color: inherit; font: inherit; line-height: normal; text-align: inherit; user-select: text; }
      .grid [role=alert] { position: absolute; top: 100%; left: 0; width: max-content; max-width: 260px; padding: ${space.sm}px;
        white-space: normal; line-height: 1.3; text-align: left; background: ${colors.danger}; color: ${colors.onDanger}; }
      .grid .numeric [role=alert] { left: auto; right: 0; }
    `}</style>
  );
}
