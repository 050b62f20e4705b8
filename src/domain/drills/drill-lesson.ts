export interface DrillLesson {
  /** The one-line heading above each drill of the technique. */
  instruction: string;
  /** The sample on the technique's card. Either part may be empty. */
  cardSample: { struckText: string; plainText: string };
  summary: string;
  steps: string[];
  examples: { before: string; after: string }[];
}
