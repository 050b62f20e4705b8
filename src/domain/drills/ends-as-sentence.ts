import { hasFinalEnding } from '@/domain/text/sentences/final-endings';

import { extractWords } from './extract-words';

const TRAILING_PARENTHESIS = /\([^()]*\)[.!?]*$/;

/** Tests whether the last word of `text` has a sentence-final ending, at any politeness level. */
export function endsAsSentence(text: string): boolean {
  const lastWord = extractWords(text.replace(TRAILING_PARENTHESIS, '')).at(-1) ?? '';
  return hasFinalEnding(lastWord, lastWord.length, 'endOfFullSentence');
}
