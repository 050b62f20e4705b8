export const GENRES = ['free', 'essay', 'story', 'poem'] as const;

export type Genre = (typeof GENRES)[number];
