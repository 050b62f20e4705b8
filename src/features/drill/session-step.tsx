import type { Dispatch, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Drill } from '@/domain/drills/drill';
import { gradeAnswer } from '@/domain/drills/grade-answer';
import type { DrillStep, SessionAction } from '@/domain/drills/session-state';
import { useServices } from '@/providers/services-context';

import { AnswerStep } from './answer-step';
import { LessonStep } from './lesson-step';
import { ResultStep } from './result-step';

interface SessionStepProps {
  step: DrillStep;
  isLessonPending: boolean;
  dispatch: Dispatch<SessionAction>;
  onAttempt: (drill: Drill, answer: string) => void;
}

/** Shows the lesson, the answer form or the result of the drill in progress. */
export function SessionStep({
  step,
  isLessonPending,
  dispatch,
  onAttempt,
}: SessionStepProps): ReactNode {
  const { haptics, skippedDrills } = useServices();
  const { drill, answer } = step;

  /** Grades synchronously, so that the result does not wait for the write. */
  function submitStep(): void {
    const grade = gradeAnswer(drill, answer);
    Keyboard.dismiss();
    dispatch({ type: 'showGrade', grade });
    haptics.playEffect(grade.passed ? 'success' : 'failure');
    skippedDrills.removeDrill(drill.id);
    onAttempt(drill, answer);
  }

  function finishDrill(): void {
    dispatch({ type: 'finishDrill', drillId: drill.id });
  }

  /** A drill that was submitted in this step keeps the priority of its result. */
  function skipDrill(): void {
    if (!step.grade) skippedDrills.addDrill(drill.id);
    finishDrill();
  }

  if (isLessonPending) {
    return (
      <LessonStep technique={drill.technique} onStart={() => dispatch({ type: 'finishLesson' })} />
    );
  }
  if (step.phase === 'result' && step.grade) {
    return (
      <ResultStep
        drill={drill}
        answer={answer}
        grade={step.grade}
        onTryAgain={() => dispatch({ type: 'tryAgain' })}
        onNext={finishDrill}
      />
    );
  }
  return (
    <AnswerStep
      step={step}
      onChangeAnswer={(text) => dispatch({ type: 'changeAnswer', answer: text })}
      onSkip={skipDrill}
      onSubmit={submitStep}
    />
  );
}
