export const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 48;
export const RADII = { card: 16, input: 12, pill: 999, sheet: 24 };
export const TRANSITION_MS = 220;
