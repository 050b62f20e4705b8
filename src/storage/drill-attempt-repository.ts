import { and, count, desc, eq, exists, max, type SQL, sql } from 'drizzle-orm';

import type { AttemptTimes } from '@/domain/drills/drill-history';
import type { DrillTechnique } from '@/domain/drills/drill-technique';

import type { Connection } from './database';
import { drillAttempts } from './schema';

export async function insertDrillAttempt(
  connection: Connection,
  attempt: typeof drillAttempts.$inferInsert,
): Promise<void> {
  await connection.insert(drillAttempts).values(attempt);
}

export async function hasPassedOnDate(
  connection: Connection,
  drillId: string,
  localDate: string,
): Promise<boolean> {
  const attempts = await connection
    .select({ id: drillAttempts.id })
    .from(drillAttempts)
    .where(
      and(
        eq(drillAttempts.drillId, drillId),
        eq(drillAttempts.passed, true),
        eq(drillAttempts.localDate, localDate),
      ),
    )
    .limit(1);
  return attempts.length > 0;
}

const REQUESTED_ID = sql<string>`requested_ids.value`;

function toRequestedIdTable(drillIds: readonly string[]): SQL {
  return sql`json_each(${JSON.stringify(drillIds)}) as requested_ids`;
}

function matchRequestedAttempts(passed: boolean): SQL | undefined {
  return and(eq(drillAttempts.drillId, REQUESTED_ID), eq(drillAttempts.passed, passed));
}

/** Seeks the index twice for each of `drillIds`. GROUP BY would scan every attempt. */
export async function getAttemptTimesByDrill(
  connection: Connection,
  drillIds: readonly string[],
): Promise<Map<string, AttemptTimes>> {
  function selectLatestTime(passed: boolean): SQL<string | null> {
    return sql`${connection
      .select({ at: max(drillAttempts.at) })
      .from(drillAttempts)
      .where(matchRequestedAttempts(passed))}`;
  }

  const rows = await connection
    .select({
      drillId: REQUESTED_ID,
      lastPassedAt: selectLatestTime(true),
      lastFailedAt: selectLatestTime(false),
    })
    .from(toRequestedIdTable(drillIds));
  return new Map(rows.map(({ drillId, ...attemptTimes }) => [drillId, attemptTimes]));
}

/** Counts the members of `drillIds` that have a passed attempt, with one index seek for each. */
export async function countPassedDrills(
  connection: Connection,
  drillIds: readonly string[],
): Promise<number> {
  const passedAttempts = connection
    .select({ drillId: drillAttempts.drillId })
    .from(drillAttempts)
    .where(matchRequestedAttempts(true));
  const [row] = await connection
    .select({ drillCount: count() })
    .from(toRequestedIdTable(drillIds))
    .where(exists(passedAttempts));
  return row?.drillCount ?? 0;
}

/** Lists the `passed` values of the latest `attemptCount` attempts of `technique`. */
export async function listLatestOutcomes(
  connection: Connection,
  technique: DrillTechnique,
  attemptCount: number,
): Promise<boolean[]> {
  const attempts = await connection
    .select({ passed: drillAttempts.passed })
    .from(drillAttempts)
    .where(eq(drillAttempts.technique, technique))
    .orderBy(desc(drillAttempts.at))
    .limit(attemptCount);
  return attempts.map(({ passed }) => passed);
}
