export const LITERARY_TECHNIQUES = [
  'metaphor',
  'contrast',
  'personification',
  'sensory',
  'rhythm',
] as const;

export type LiteraryTechnique = (typeof LITERARY_TECHNIQUES)[number];
