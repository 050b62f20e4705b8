export const STYLE_CATEGORIES = ['translationese', 'bureaucratic', 'hedge', 'long'] as const;

export type StyleCategory = (typeof STYLE_CATEGORIES)[number];
