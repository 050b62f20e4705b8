import type { Drill } from './drill';

/** The timestamps of a drill's latest attempt with each outcome. */
export interface AttemptTimes {
  lastPassedAt: string | null;
  lastFailedAt: string | null;
}

export interface DrillHistory extends AttemptTimes {
  drill: Drill;
}
