import { getStyleRules } from '@/catalog/style-rules';

import { createStyleChecker } from './create-style-checker';

const rules = getStyleRules();
const defaultChecker = createStyleChecker(rules);

function listFlaggedTexts(text: string, checker = defaultChecker) {
  return checker.findFlags(text).map(({ start, end }) => text.slice(start, end));
}

test('returns the rule, category and span of each flag', () => {
  expect(defaultChecker.findFlags('그 결정은 위원회에 의해 되어졌다.')).toEqual([
    { ruleId: 'agent-passive', category: 'translationese', start: 9, end: 13 },
    { ruleId: 'double-passive-doeda', category: 'translationese', start: 14, end: 18 },
  ]);
});

test.each(['', ' \n\n', '오늘은 비가 왔다.'])('returns no flag for %j', (text) => {
  expect(defaultChecker.findFlags(text)).toEqual([]);
});

test('skips a rule that is left out', () => {
  const checker = createStyleChecker(rules.filter(({ id }) => id !== 'agent-passive'));

  expect(listFlaggedTexts('위원회에 의해 되어졌다.', checker)).toEqual(['되어졌다']);
});

test('drops a flag inside another flag of its category', () => {
  expect(listFlaggedTexts('기쁜 것 같아요.')).toEqual(['기쁜 것 같아요']);
});

test('rejects a pattern without a literal', () => {
  const [rule] = rules.filter((candidate) => candidate.category !== 'long');
  const invalidRule = { ...rule!, patterns: [{ source: '다소', replacement: null }] };

  expect(() => createStyleChecker([invalidRule])).toThrow('needs one non-empty «literal»');
});

describe('long sentences', () => {
  test.each([
    ['80 syllables', '가'.repeat(80), 0],
    ['81 syllables', '가'.repeat(81), 1],
    ['80 surrogate pairs', '𠀀'.repeat(80), 0],
    ['two sentences of 50 characters', `${'가'.repeat(48)}다. `.repeat(2), 0],
  ])('counts the flags of %s', (_name, text, expectedCount) => {
    expect(defaultChecker.findFlags(text)).toHaveLength(expectedCount);
  });

  test('keeps the wording flags inside a long sentence', () => {
    const text = `${'가'.repeat(80)} 금일 쉰다.`;

    expect(listFlaggedTexts(text)).toEqual([text, '금일']);
  });
});

describe('repetition', () => {
  test('flags the occurrences from minOccurrences on', () => {
    expect(listFlaggedTexts('이러한 일, 그러한 말, 이러한 글')).toEqual(['그러한', '이러한']);
  });

  test('does not count across lines', () => {
    expect(listFlaggedTexts('이러한 일\n그러한 말')).toEqual([]);
  });

  test('does not count distant occurrences', () => {
    expect(listFlaggedTexts(`이러한 일이다. ${'비가 왔다. '.repeat(8)}그러한 말`)).toEqual([]);
  });
});

describe('skipDialogue', () => {
  const checker = createStyleChecker(rules, { skipDialogue: true });

  test.each(['“금일 쉽니다.”', '"금일 쉽니다."', '「금일 쉽니다.」', '『금일 쉽니다.』'])(
    'flags only the narration around %s',
    (dialogue) => {
      expect(listFlaggedTexts(`${dialogue} 하고 익일 떠났다.`, checker)).toEqual(['익일']);
    },
  );

  test('does not treat an inch mark as dialogue', () => {
    expect(listFlaggedTexts('27" 화면은 금일 온다.', checker)).toEqual(['금일']);
  });

  test('does not count dialogue toward the sentence length', () => {
    expect(listFlaggedTexts(`그는 “${'가'.repeat(90)}”라고 했다.`, checker)).toEqual([]);
  });

  test('is off by default', () => {
    expect(listFlaggedTexts('“금일 쉽니다.”')).toEqual(['금일']);
  });
});
