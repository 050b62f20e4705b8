import type { Drill } from './drill';
import type { DrillHistory } from './drill-history';
import { DRILL_TECHNIQUES, type DrillTechnique } from './drill-technique';

export const SESSION_DRILL_COUNT = 5;

/** Below `SESSION_DRILL_COUNT`, so that skipped drills leave room for review. */
const MAX_SKIPPED_COUNT = 2;

/** A mixed session takes this many unseen drills of one technique before the next technique. */
const MAX_UNSEEN_COUNT_PER_TECHNIQUE = 3;

interface SelectionInput {
  /** The candidate drills, in catalog order. */
  histories: readonly DrillHistory[];
  flagCounts: ReadonlyMap<DrillTechnique, number>;
  /** From the earliest skip to the latest. */
  skippedDrillIds: readonly string[];
}

export interface SelectedDrill {
  drill: Drill;
  reason: 'retry' | 'flagged' | 'unseen' | 'review';
}

/** Returns the empty string for an unseen drill. */
function getLastAttemptTime({ lastPassedAt, lastFailedAt }: DrillHistory): string {
  const passedAt = lastPassedAt ?? '';
  const failedAt = lastFailedAt ?? '';
  return failedAt > passedAt ? failedAt : passedAt;
}

function getStatus(history: DrillHistory): 'retry' | 'unseen' | 'review' {
  const lastAttemptTime = getLastAttemptTime(history);
  if (lastAttemptTime === '') return 'unseen';
  return lastAttemptTime === history.lastPassedAt ? 'review' : 'retry';
}

/** Lists the drills with `status`, least recently attempted first. */
function listAttempted(
  histories: readonly DrillHistory[],
  status: 'retry' | 'review',
): DrillHistory[] {
  return histories
    .filter((history) => getStatus(history) === status)
    .map((history) => ({ history, timeMs: Date.parse(getLastAttemptTime(history)) }))
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ history }) => history);
}

/** Resumes after the last attempted drill, so that drills skipped before a relaunch come last. */
function listUnseenOfTechnique(histories: readonly DrillHistory[]): DrillHistory[] {
  const resumeIndex = histories.findLastIndex((history) => getStatus(history) !== 'unseen') + 1;
  return [...histories.slice(resumeIndex), ...histories.slice(0, resumeIndex)].filter(
    (history) => getStatus(history) === 'unseen',
  );
}

/** Lists unseen drills by technique: the most flagged first, then the least practised. */
function listUnseen(
  histories: readonly DrillHistory[],
  flagCounts: SelectionInput['flagCounts'],
): DrillHistory[] {
  const groups = DRILL_TECHNIQUES.map((technique) => {
    const techniqueHistories = histories.filter(({ drill }) => drill.technique === technique);
    const unseen = listUnseenOfTechnique(techniqueHistories);
    const seenCount = techniqueHistories.length - unseen.length;
    return { unseen, seenCount, flagCount: flagCounts.get(technique) ?? 0 };
  }).sort(
    (first, second) => second.flagCount - first.flagCount || first.seenCount - second.seenCount,
  );
  return [
    ...groups.flatMap(({ unseen }) => unseen.slice(0, MAX_UNSEEN_COUNT_PER_TECHNIQUE)),
    ...groups.flatMap(({ unseen }) => unseen.slice(MAX_UNSEEN_COUNT_PER_TECHNIQUE)),
  ];
}

/** Selects a session's drills in priority order: failures, unseen, skipped, then passed drills. */
export function selectDrills({
  histories,
  flagCounts,
  skippedDrillIds,
}: SelectionInput): SelectedDrill[] {
  const unskipped = histories.filter(({ drill }) => !skippedDrillIds.includes(drill.id));
  const skipped = skippedDrillIds.flatMap((id) => histories.filter(({ drill }) => drill.id === id));
  const candidates = new Set([
    ...listAttempted(unskipped, 'retry'),
    ...listUnseen(unskipped, flagCounts),
    ...skipped.filter(({ lastPassedAt }) => lastPassedAt === null).slice(0, MAX_SKIPPED_COUNT),
    ...listAttempted(unskipped, 'review'),
    ...skipped,
  ]);

  return [...candidates].slice(0, SESSION_DRILL_COUNT).map((history) => {
    const status = getStatus(history);
    const isFlagged = (flagCounts.get(history.drill.technique) ?? 0) > 0;
    return { drill: history.drill, reason: status === 'unseen' && isFlagged ? 'flagged' : status };
  });
}
