import { isBlank, trimBlank } from '@/domain/text/blank-text';
import { countCharacters } from '@/domain/text/count-characters';

import { MAX_ANSWER_LENGTH } from './grade-answer';

export function countAnswerCharacters(answer: string): number {
  return countCharacters(trimBlank(answer));
}

/** Returns the reason that `answer` cannot be submitted, or null when it can. */
export function findAnswerError(answer: string): 'blank' | 'too-long' | null {
  if (isBlank(answer)) return 'blank';
  return countAnswerCharacters(answer) > MAX_ANSWER_LENGTH ? 'too-long' : null;
}
