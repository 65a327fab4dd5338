export type { ColorRole } from '@vitrine/domain/core/palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const fonts = {
  regular: 'VendSans-Regular',
  italic: 'VendSans-Italic',
  semibold: 'VendSans-SemiBold',
  bold: 'VendSans-Bold',
} as const;

export const textSizes = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 26 },
  display: { fontSize: 24, lineHeight: 30 },
} as const;

/** How far text follows the phone's text size. */
export const MAX_TEXT_SCALE = 2;

export const BORDER = 2;
export const CARD_RADIUS = 20;
/** Less than a playing card's own, so that no corner is cut. */
export const ART_RADIUS = 4;
export const TOUCH_TARGET = 44;
/** Forms and reading columns stay this narrow in a wide window. */
export const NARROW_WIDTH = 560;
/** The whole app stays this wide in a wider window. */
export const PAGE_WIDTH = 1920;
/** From this width there is a rail in place of the tabs, and an item opens beside its list. */
export const DESK_WIDTH = 1024;

/** A control's square frame with its hard shadow. */
export function raised(color: string): { borderWidth: number; borderColor: string; boxShadow: string } {
  return { borderWidth: BORDER, borderColor: color, boxShadow: `${BORDER}px ${BORDER}px 0 ${color}` };
}

export const narrow = { width: '100%', maxWidth: NARROW_WIDTH, alignSelf: 'center' } as const;
