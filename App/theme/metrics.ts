export const gaps = { none: 0, xs: 6, sm: 10, md: 14, lg: 18, xl: 24, xxl: 32, huge: 40 } as const;
export type Gap = keyof typeof gaps;

export const corners = { small: 14, field: 20, card: 28, pill: 999 } as const;

export const PAGE_PADDING = gaps.xl;
export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 60;
