export const CARD_SHADOW = '0 2px 10px rgba(15, 40, 73, 0.08)';
export const MAX_CONTENT_WIDTH = 600;
export const MIN_TOUCH_TARGET = 48;
