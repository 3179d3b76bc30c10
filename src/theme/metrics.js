export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {card: 12, button: 14, sheet: 22, pill: 999};

export const SCREEN_MARGIN = SPACING.lg;
/** Horizontal padding of the content of a page in the reader. */
export const PAGE_PADDING = 13;
export const HEADER_HEIGHT = 56;
export const ICON_SIZE = 22;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;

export const DOUBLE_TAP_DELAY_MS = 250;
export const DOUBLE_TAP_MAX_DISTANCE = 24;

/** Caps the system font scale for text in bars, which cannot scroll or wrap. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const SHADOWS = {
  floating: '0 6px 16px rgba(0, 0, 0, 0.2)',
  dragged: '0 10px 24px rgba(0, 0, 0, 0.26)',
};
