import { eq, sql } from 'drizzle-orm';

import type { Connection } from './database';
import { IS_LISTED_PIECE } from './piece-repository';
import { pieces } from './schema';

export interface WritingTotals {
  finishedPieceCount: number;
  /** Includes drafts. */
  characterCount: number;
}

/** Sums the pieces outside the trash. */
export async function getWritingTotals(connection: Connection): Promise<WritingTotals> {
  const [totals] = await connection
    .select({
      finishedPieceCount: sql<number>`count(*) filter (where ${eq(pieces.status, 'finished')})`,
      characterCount: sql<number>`total(${pieces.characterCount})`,
    })
    .from(pieces)
    .where(IS_LISTED_PIECE);
  return totals ?? { finishedPieceCount: 0, characterCount: 0 };
}
