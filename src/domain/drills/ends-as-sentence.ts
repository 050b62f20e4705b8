import { disassemble } from 'es-hangul';

import { extractWords } from './extract-words';

/** Sentence-final endings. A leading consonant is the final consonant of the syllable before. */
const FINAL_ENDINGS = [
  '다 요 죠 ㅂ니까 시오 ㅆ소',
  // 해라체 questions, commands and exclamations
  'ㄹ까 냐 ㅆ니 ㅆ나 는가 은가 인가 한가 던가 닌가 어라 아라 해라 하라 마라 더라 구나 ㅆ군',
  '하자 보자 가자 말자 두자 주자 내자 나자 먹자 쓰자 이자 리자',
  // 해체
  'ㅆ어 ㅆ지 ㅆ네 없어 없지 없네 싶어 먹어 들어 늦어 싫어 ㅎ아 같아 맞아 받아 높아 작아 알아',
  '이야 거야 니야 ㄹ게 ㄹ래 하지 하네 이네 거든 해 돼 줘 봐 워 져 려 겨 쳐 써 빠 뻐 파 ㄹ라 ㄹ러',
].flatMap((endings) => endings.split(' '));

const FINAL_ENDING = new RegExp(`(?:${FINAL_ENDINGS.map(disassemble).join('|')})$`);
const ONE_SYLLABLE_PREDICATE = /^[가와자사커마나]$/;

/** Nouns, particles and connectives whose last syllable looks like a final ending. */
const NON_FINAL_WORD =
  /(?:[필중수개주소]요|.보다|마다|바다|^다|^요|(?:[위의통대인관비올피손]|대비)해|[우배고격]려|[아오]빠)$/;

const TRAILING_PARENTHESIS = /\([^()]*\)[.!?]*$/;

/** Tests whether the last word of `text` has a sentence-final ending, at any politeness level. */
export function endsAsSentence(text: string): boolean {
  const lastWord = extractWords(text.replace(TRAILING_PARENTHESIS, '')).at(-1) ?? '';
  if (NON_FINAL_WORD.test(lastWord)) return false;
  return ONE_SYLLABLE_PREDICATE.test(lastWord) || FINAL_ENDING.test(disassemble(lastWord));
}
