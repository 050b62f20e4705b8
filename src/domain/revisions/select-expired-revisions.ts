import type { DateTime } from 'luxon';

import { toTimestamp } from '../time';
import type { RevisionReason, RevisionSummary } from './revision';

const KEEP_ALL_DAYS = 7;
const KEEP_DAILY_DAYS = 90;
const PERMANENT_REASONS: readonly RevisionReason[] = ['finish', 'backup-restore'];

/**
 * Applies the retention rule to one piece's revisions: all are kept for 7 days, then the longest
 * of each UTC day, and after 90 days the longest of each month. `PERMANENT_REASONS` never expire.
 */
export function selectExpiredRevisions(
  revisions: readonly RevisionSummary[],
  now: DateTime<true>,
): RevisionSummary[] {
  const keepAllSince = toTimestamp(now.minus({ days: KEEP_ALL_DAYS }));
  const keepDailySince = toTimestamp(now.minus({ days: KEEP_DAILY_DAYS }));
  const getPeriod = ({ createdAt }: RevisionSummary): string =>
    createdAt.slice(0, createdAt < keepDailySince ? 'YYYY-MM'.length : 'YYYY-MM-DD'.length);

  const candidates = revisions
    .filter(
      ({ reason, createdAt }) => createdAt < keepAllSince && !PERMANENT_REASONS.includes(reason),
    )
    .sort((left, right) => left.characterCount - right.characterCount || left.id - right.id);
  const longestByPeriod = new Map(candidates.map((revision) => [getPeriod(revision), revision]));
  return candidates.filter((revision) => longestByPeriod.get(getPeriod(revision)) !== revision);
}
