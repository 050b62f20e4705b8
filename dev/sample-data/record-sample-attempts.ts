import { getReferenceAnswers } from '@/domain/drills/drill';
import type { DrillTechnique } from '@/domain/drills/drill-technique';
import { loadSessionPlan } from '@/services/drills/load-session-plan';
import { submitAnswer } from '@/services/drills/submit-answer';
import type { ServiceContext } from '@/services/service-context';

/** One entry a day for three weeks: a session's technique and failure count, or null for none. */
const SAMPLE_SESSIONS: readonly ([technique: DrillTechnique, failureCount: number] | null)[] = [
  ['redundancy', 1],
  ['redundancy', 1],
  ['translationese', 3],
  null,
  ['active-voice', 2],
  ['redundancy', 0],
  ['compression', 2],
  null,
  null,
  ['splitting', 1],
  ['translationese', 2],
  ['active-voice', 1],
  ['redundancy', 1],
  ['plain-words', 1],
  ['active-voice', 0],
  ['splitting', 0],
  ['compression', 1],
  ['redundancy', 0],
  ['hedges', 3],
  ['active-voice', 1],
  ['translationese', 2],
];

/** Records sessions up to yesterday. In each, the hardest drills fail and one of them is corrected. */
export async function recordSampleAttempts(services: ServiceContext): Promise<void> {
  const eveningToday = services.clock.getNow().set({ hour: 21, minute: 0 });

  for (const [dayIndex, session] of SAMPLE_SESSIONS.entries()) {
    if (!session) continue;
    const [technique, failureCount] = session;
    const startedAt = eveningToday.minus({ days: SAMPLE_SESSIONS.length - dayIndex });
    const { drills } = await services.database.read((connection) =>
      loadSessionPlan(connection, technique, []),
    );
    const firstFailureIndex = drills.length - failureCount;

    for (const [index, drill] of drills.entries()) {
      const submittedAt = startedAt.plus({ minutes: 2 * index });
      if (index >= firstFailureIndex)
        await submitAnswer(services, drill, drill.source, submittedAt);
      if (index > firstFailureIndex) continue;
      const answer = getReferenceAnswers(drill)[index] ?? drill.modelAnswer;
      await submitAnswer(services, drill, answer, submittedAt.plus({ minutes: 1 }));
    }
  }
}
