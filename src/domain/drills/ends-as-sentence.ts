import { hasFinalEnding } from '@/domain/text/sentences/final-endings';

import { extractWords } from './extract-words';

const TRAILING_PARENTHESIS = /\([^()]*\)[.!?]*$/;

/** Endings that are too ambiguous to split running text at, but are final at the end of an answer. */
const AMBIGUOUS_ENDINGS = [
  // The copula of 친구야, unlike the connective of 해야 and 뒤에야.
  /(?<![아어여해돼와워봐줘져쳐려겨써서에제내라])야$/,
  // The proposal of 일어나자, unlike the nouns 담당자 and 의자.
  /[나자우치기키지추꾸르끄쉬들살놀읽걷찾잡넣받]자$/,
  // The 해체 forms 익어 and 어렵네, unlike the nouns 단어 and 동네.
  /(?<![단영언용디동])[어아네]$/,
  // Contracted 해체 forms: 잡아 둬, 보내, 보여.
  /(?:[둬놔눠꿔춰켜셔혀꺼빼싸]|[보끝]내|[끝만어떠하되]나|[보끓졸놓붙줄모]여)$/,
];

/** The copula after a number or a unit: 40%다. */
const COPULA_AFTER_SYMBOL = /[\w%]다[.!?]*$/;

/** Tests whether the last word of `text` has a sentence-final ending, at any politeness level. */
export function endsAsSentence(text: string): boolean {
  const sentence = text.replace(TRAILING_PARENTHESIS, '');
  const lastWord = extractWords(sentence).at(-1) ?? '';
  return (
    hasFinalEnding(lastWord, lastWord.length, 'endOfFullSentence') ||
    AMBIGUOUS_ENDINGS.some((ending) => ending.test(lastWord)) ||
    COPULA_AFTER_SYMBOL.test(sentence)
  );
}
