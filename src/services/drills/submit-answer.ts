import type { DateTime } from 'luxon';

import type { Drill } from '@/domain/drills/drill';
import { findAnswerError } from '@/domain/drills/find-answer-error';
import { type Grade, gradeAnswer } from '@/domain/drills/grade-answer';
import { trimBlank } from '@/domain/text/blank-text';
import { toTimestamp } from '@/domain/time';
import { hasPassedOnDate, insertDrillAttempt } from '@/storage/drill-attempt-repository';

import { recordDailyActivity } from '../progress/record-daily-activity';
import type { ServiceContext } from '../service-context';

/**
 * Grades `answer` and records the attempt. A drill's first pass on a local date counts toward the
 * daily goal. A retry of a failed write passes the original `submittedAt`.
 */
export async function submitAnswer(
  { database, clock, generateId }: ServiceContext,
  drill: Drill,
  answer: string,
  submittedAt: DateTime<true> = clock.getNow(),
): Promise<Grade> {
  const answerError = findAnswerError(answer);
  if (answerError) throw new RangeError(`answer to drill ${drill.id} is ${answerError}`);

  const localDate = submittedAt.toISODate();
  return database.write(async (connection) => {
    const grade = gradeAnswer(drill, answer);
    if (grade.passed && !(await hasPassedOnDate(connection, drill.id, localDate))) {
      await recordDailyActivity(connection, localDate, { drillsDone: 1 });
    }
    await insertDrillAttempt(connection, {
      id: generateId(),
      drillId: drill.id,
      technique: drill.technique,
      answer: trimBlank(answer),
      passed: grade.passed,
      at: toTimestamp(submittedAt),
      localDate,
    });
    return grade;
  });
}
