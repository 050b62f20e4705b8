import { getDrills } from '@/catalog/drills';
import type { Connection } from '@/storage/database';
import { findPassedDrillIds } from '@/storage/drill-attempt-repository';
import { getWritingTotals, type WritingTotals } from '@/storage/writing-totals-repository';

export interface ProgressTotals extends WritingTotals {
  passedDrillIds: ReadonlySet<string>;
  /** Finished pieces plus distinct passed drills. It decides the title. */
  pointCount: number;
}

export async function loadProgressTotals(connection: Connection): Promise<ProgressTotals> {
  const totals = await getWritingTotals(connection);
  const drillIds = getDrills().map(({ id }) => id);
  const passedDrillIds = await findPassedDrillIds(connection, drillIds);
  return { ...totals, passedDrillIds, pointCount: totals.finishedPieceCount + passedDrillIds.size };
}
