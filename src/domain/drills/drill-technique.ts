export const DRILL_TECHNIQUES = [
  'redundancy',
  'translationese',
  'active-voice',
  'compression',
  'splitting',
  'plain-words',
  'hedges',
  'verbs',
] as const;

export type DrillTechnique = (typeof DRILL_TECHNIQUES)[number];
