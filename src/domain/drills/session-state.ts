import { isBlank, trimBlank } from '@/domain/text/blank-text';

import type { Drill } from './drill';
import type { DrillTechnique } from './drill-technique';
import type { Grade } from './grade-answer';

export interface SessionPlan {
  drills: readonly Drill[];
  /** The techniques whose lesson is still to be shown, before their first drill. */
  lessonTechniques: readonly DrillTechnique[];
}

export interface DrillResult {
  outcome: 'passed' | 'failed' | 'skipped';
  /** The latest passing answer, or the source when there is none. */
  text: string;
}

/** The drill in progress. */
export interface DrillStep {
  drill: Drill;
  phase: 'answer' | 'result';
  answer: string;
  /** Whether `answer` holds typing that has not been submitted. */
  hasEdits: boolean;
  /** The grade of the latest submission. It remains during another try. */
  grade: Grade | null;
  result: DrillResult;
}

export interface SessionState extends SessionPlan {
  /** One for each drill before `step`. */
  results: readonly DrillResult[];
  /** Null after the last drill. */
  step: DrillStep | null;
}

export type SessionAction =
  | { type: 'finishLesson' }
  | { type: 'changeAnswer'; answer: string }
  | { type: 'showGrade'; grade: Grade }
  | { type: 'tryAgain' }
  | { type: 'finishDrill'; drillId: string }
  | { type: 'restart'; drills: readonly Drill[] };

function createStep(drill: Drill | undefined): DrillStep | null {
  if (!drill) return null;
  const result: DrillResult = { outcome: 'skipped', text: drill.source };
  return { drill, phase: 'answer', answer: drill.source, hasEdits: false, grade: null, result };
}

export function createSessionState(plan: SessionPlan): SessionState {
  return { ...plan, results: [], step: createStep(plan.drills[0]) };
}

/** A later failure does not overwrite a pass, so another try cannot lower the summary. */
function getResult({ answer, result }: DrillStep, grade: Grade): DrillResult {
  if (grade.passed) return { outcome: 'passed', text: trimBlank(answer) };
  return result.outcome === 'passed' ? result : { ...result, outcome: 'failed' };
}

export function reduceSession(state: SessionState, action: SessionAction): SessionState {
  if (action.type === 'restart') {
    return createSessionState({ drills: action.drills, lessonTechniques: state.lessonTechniques });
  }
  const { step } = state;
  if (!step) return state;

  switch (action.type) {
    case 'finishLesson': {
      const lessonTechniques = state.lessonTechniques.filter(
        (technique) => technique !== step.drill.technique,
      );
      return { ...state, lessonTechniques };
    }
    case 'changeAnswer': {
      // The keyboard can commit a composition after Submit.
      if (step.phase === 'result') return state;
      const { answer } = action;
      const hasEdits = answer !== step.drill.source && !isBlank(answer);
      return { ...state, step: { ...step, answer, hasEdits } };
    }
    case 'showGrade': {
      const { grade } = action;
      const result = getResult(step, grade);
      return { ...state, step: { ...step, phase: 'result', hasEdits: false, grade, result } };
    }
    case 'tryAgain':
      return { ...state, step: { ...step, phase: 'answer' } };
    case 'finishDrill': {
      // The second press of a double tap names the previous drill.
      if (action.drillId !== step.drill.id) return state;
      const results = [...state.results, step.result];
      return { ...state, results, step: createStep(state.drills[results.length]) };
    }
  }
}
