import { getStyleRules } from '@/catalog/style-rules';

import { createStyleChecker } from './create-style-checker';
import { applyReplacement, findReplacement } from './find-replacement';

const rules = getStyleRules();
const { findFlags } = createStyleChecker(rules);

function replaceLastFlag(text: string) {
  const flag = findFlags(text).at(-1)!;
  const replacement = findReplacement(
    text,
    flag,
    rules.find(({ id }) => id === flag.ruleId)!,
  );
  return replacement && applyReplacement(text, replacement);
}

test.each([
  ['금일은 쉰다.', '오늘은 쉰다.'],
  ['금년은 쉰다.', '올해는 쉰다.'],
  ['금년으로 끝난다.', '올해로 끝난다.'],
  ['마감은 작일이었어요.', '마감은 어제였어요.'],
  ['그 말은 허위예요.', '그 말은 거짓이에요.'],
])('repairs the particle in %j', (text, expectedText) => {
  expect(replaceLastFlag(text)).toBe(expectedText);
});

test.each([
  ['검토하도록 하겠습니다.', '검토하겠습니다.'],
  ['이름을 기재하셨어요?', '이름을 적으셨어요?'],
  ['잔치를 개최했다.', '잔치를 열었다.'],
  ['잔치가 개최됩니다.', '잔치가 열립니다.'],
])('keeps the tense and politeness of %j', (text, expectedText) => {
  expect(replaceLastFlag(text)).toBe(expectedText);
});

test.each([
  ['the rule has no template', '위원회에 의해 정했다.'],
  ['someone else may be the actor', '직원에게 연락하도록 하겠습니다.'],
  ['the pronoun changes before 가', '그는 나를 필요로 한다.'],
  ['the verb ends a compound', '두 도시가 대회를 공동 개최했다.'],
  ['the flag is inside a title', '「잊혀진 계절」을 불렀다.'],
  ['the flag is a cited term', '‘금일’의 뜻을 물었다.'],
  ['the sentence is about the word', '작일이라는 말은 낯설다.'],
  ['the sentence is long', '가'.repeat(81)],
])('offers no replacement when %s', (_reason, text) => {
  expect(replaceLastFlag(text)).toBeNull();
});

test('keeps the noun when a modifier needs it', () => {
  expect(replaceLastFlag('긴 검토를 진행했다.')).toBe('긴 검토를 했다.');
});

test('replaces a verb after an adverb', () => {
  expect(replaceLastFlag('상품을 직접 수령했다.')).toBe('상품을 직접 받았다.');
});

test('replaces only the flagged occurrence', () => {
  expect(replaceLastFlag('금일 쉰다.\n금일 논다.')).toBe('금일 쉰다.\n오늘 논다.');
});

test('leaves the text around the flag as typed', () => {
  const textBefore = '첫 줄\r\n휴일은\u00A0'.normalize('NFD');

  expect(replaceLastFlag(textBefore + '금일'.normalize('NFD'))).toBe(`${textBefore}오늘`);
});

test('offers no replacement for a flag that no longer fits the text', () => {
  const [flag] = findFlags('금일 쉰다.');
  const rule = rules.find(({ id }) => id === flag!.ruleId)!;

  expect(findReplacement('나는 금일 쉰다.', flag!, rule)).toBeNull();
});
