import { eq, sum } from 'drizzle-orm';

import type { DrillTechnique } from '@/domain/drills/drill-technique';
import type { TechniqueFlagCount } from '@/domain/revise/count-hints-by-technique';

import type { Connection } from './database';
import { IS_LISTED_PIECE } from './piece-repository';
import { flagCounts, pieces } from './schema';

export async function replaceFlagCounts(
  connection: Connection,
  pieceId: string,
  counts: readonly TechniqueFlagCount[],
): Promise<void> {
  await connection.delete(flagCounts).where(eq(flagCounts.pieceId, pieceId));
  if (counts.length === 0) return;
  await connection.insert(flagCounts).values(counts.map((count) => ({ pieceId, ...count })));
}

/** Sums the flag counts that Revise stored for listed pieces. */
export async function sumFlagCountsByTechnique(
  connection: Connection,
): Promise<Map<DrillTechnique, number>> {
  const rows = await connection
    .select({ technique: flagCounts.technique, total: sum(flagCounts.flagCount).mapWith(Number) })
    .from(flagCounts)
    .innerJoin(pieces, eq(pieces.id, flagCounts.pieceId))
    .where(IS_LISTED_PIECE)
    .groupBy(flagCounts.technique);
  return new Map(rows.map(({ technique, total }) => [technique, total]));
}
