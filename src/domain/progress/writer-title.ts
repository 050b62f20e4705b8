/** In ascending order. A point is a finished piece or a distinct passed drill. */
const WRITER_TITLES = [
  { id: 'novice', threshold: 0 },
  { id: 'apprentice', threshold: 20 },
  { id: 'craftsman', threshold: 60 },
  { id: 'stylist', threshold: 150 },
  { id: 'master', threshold: 300 },
] as const;

export type WriterTitle = (typeof WRITER_TITLES)[number];

export function getWriterTitle(pointCount: number): WriterTitle {
  return WRITER_TITLES.findLast(({ threshold }) => threshold <= pointCount) ?? WRITER_TITLES[0];
}

/** Returns `null` at the highest title. */
export function findNextWriterTitle(pointCount: number): WriterTitle | null {
  return WRITER_TITLES.find(({ threshold }) => threshold > pointCount) ?? null;
}
