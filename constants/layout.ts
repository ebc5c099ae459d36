export const MIN_TARGET_SIZE = 44;
export const MAX_CARD_WIDTH = 640;

export const RADIUS = { card: 32, list: 16, poster: 8, pill: 999 };
export const SPACING = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };
export const TAB_BAR_HEIGHT = 62;
