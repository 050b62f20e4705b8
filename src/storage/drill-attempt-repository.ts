import { and, avg, desc, eq, exists, max, type SQL, sql } from 'drizzle-orm';

import type { AttemptTimes } from '@/domain/drills/drill-history';
import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';
import { ACCURACY_ATTEMPT_COUNT } from '@/domain/drills/technique-progress';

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

function toRequestedIdTable(ids: readonly string[]): SQL {
  return sql`json_each(${JSON.stringify(ids)}) as requested_ids`;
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

/** Returns the members of `drillIds` that have a passed attempt, with one index seek for each. */
export async function findPassedDrillIds(
  connection: Connection,
  drillIds: readonly string[],
): Promise<Set<string>> {
  const passedAttempts = connection
    .select({ drillId: drillAttempts.drillId })
    .from(drillAttempts)
    .where(matchRequestedAttempts(true));
  const [row] = await connection
    .select({ joinedIds: sql<string | null>`group_concat(${REQUESTED_ID})` })
    .from(toRequestedIdTable(drillIds))
    .where(exists(passedAttempts));
  return new Set(row?.joinedIds?.split(','));
}

/** Returns the pass ratio of each technique's latest attempts, or `null` for one with no attempt. */
export async function getAccuracyByTechnique(
  connection: Connection,
): Promise<Map<string, number | null>> {
  const latestAttempts = connection
    .select({ passed: drillAttempts.passed })
    .from(drillAttempts)
    .where(eq(drillAttempts.technique, REQUESTED_ID))
    .orderBy(desc(drillAttempts.at))
    .limit(ACCURACY_ATTEMPT_COUNT)
    .as('latest_attempts');
  const passRatio = connection.select({ ratio: avg(latestAttempts.passed) }).from(latestAttempts);
  const rows = await connection
    .select({ technique: REQUESTED_ID, accuracy: sql<number | null>`${passRatio}` })
    .from(toRequestedIdTable(DRILL_TECHNIQUES));
  return new Map(rows.map(({ technique, accuracy }) => [technique, accuracy]));
}
