import { createDrill } from '../../../test/support/create-drill';
import type { Drill } from './drill';
import { countCompleteSentences, gradeAnswer, MAX_ANSWER_LENGTH } from './grade-answer';

function getFailedChecks(drill: Drill, answer: string) {
  return gradeAnswer(drill, answer).checkResults.filter(({ passed }) => !passed);
}

describe('a passive sentence', () => {
  const drill = createDrill();

  test.each([
    '김 대리가 보고서를 썼다.',
    '김 대리가 보고서를 썼습니다',
    '김 대리가 보고서를 썼어요!',
    '김 대리가 보고서를 썼어',
    '김 대리가 보고서를 준비해.',
    '김 대리가 보고서를 썼나 보다.',
    '보고서를 쓴 사람은 김 대리야',
    '김 대리, 보고서를 써 둬',
    '김 대리와 보고서를 고치자.',
    '보고서에서 김 대리의 몫은 80%다.',
    '대리님 혼자 밤새워 보고서를 완성하셨죠.',
    '보고서, 대리 혼자 작성했습니다.',
    '김 대리가 보고서를 썼다.'.normalize('NFD'),
    ' 김\u00A0대리가 보고\u200B서를 썼다.\r\n',
  ])('passes %j', (answer) => {
    expect(gradeAnswer(drill, answer).passed).toBe(true);
  });

  test.each([
    ['rewritesSource', `${drill.source}!`],
    ['rewritesSource', drill.source.replaceAll(' ', '')],
    ['rewritesSource', `어제 ${drill.source}`],
    ['noStrayJamo', '김 대리가 ㅋㅋ 보고서를 썼다.'],
    ['completeSentence', ''],
    ['completeSentence', '보고서 대리.'],
    ['completeSentence', '보고서 대리다.'],
    ['completeSentence', '보고서 대리 좋다.'],
    ['completeSentence', '보고서다. 대리다.'],
    ['completeSentence', '김 대리가 보고서를 썼고'],
    ['completeSentence', '김 대리가 보고서를 작성함'],
    ['completeSentence', '김 대리가 보고서를 썼음'],
    ['completeSentence', '김 대리의 보고서 작성 필요'],
    ['completeSentence', '김 대리가 보고서를 작성해야'],
    ['completeSentence', '김 대리가 보고서 담당자'],
    ['completeSentence', '보고서입니다. 대리입니다.'],
    ['keepsContent', '보고서 대리 오늘 날씨가 참 좋습니다.'],
    ['noRepetition', '김 대리가 보고서를 썼다 썼다.'],
    ['mustContain', '김 대리가 어제 다 썼다.'],
    ['mustNotContain', '이보고서는김대리에의해작성됐어요'],
    ['mustNotContain', '보고서는 김 대리에 의.해 나왔다.'],
  ])('fails %s for %j', (kind, answer) => {
    expect(getFailedChecks(drill, answer).map((result) => result.kind)).toContain(kind);
  });

  test('lists the removed and the kept phrases of a passing answer', () => {
    expect(gradeAnswer(drill, drill.modelAnswer).checkResults).toEqual([
      { kind: 'mustNotContain', phrase: '~에 의해', passed: true },
      { kind: 'mustNotContain', phrase: '작성되다', passed: true },
      { kind: 'mustContain', phrase: '보고서', passed: true },
      { kind: 'mustContain', phrase: '대리', passed: true },
    ]);
  });

  test('names the forbidden form that the answer uses', () => {
    expect(getFailedChecks(drill, '보고서는 김 대리 손으로 쓰여졌다.')).toEqual([
      { kind: 'mustNotContain', phrase: '쓰여지다', passed: false },
    ]);
  });

  test('reports only the length of an answer over the limit', () => {
    expect(gradeAnswer(drill, '가'.repeat(MAX_ANSWER_LENGTH + 1))).toEqual({
      passed: false,
      checkResults: [{ kind: 'maxLength', limit: 500, actual: 501, passed: false }],
    });
  });
});

describe('terms that are forbidden together', () => {
  const drill = createDrill({ checks: { mustNotContain: ['약 + 정도|~쯤'] } });

  test.each(['대리가 보고서를 약 열 장 썼다.', '대리가 보고서를 열 장쯤 썼다.'])(
    'passes %j',
    (answer) => {
      expect(gradeAnswer(drill, answer).passed).toBe(true);
    },
  );

  test('fails an answer with both', () => {
    expect(getFailedChecks(drill, '대리가 보고서를 약 열 장쯤 썼다.')).toEqual([
      { kind: 'mustNotCombine', phrases: ['약', '~쯤'], passed: false },
    ]);
  });
});

describe('a term that may occur once', () => {
  const drill = createDrill({ checks: { mustNotContain: ['정말 + 정말'] } });

  test('passes one occurrence', () => {
    expect(gradeAnswer(drill, '대리가 보고서를 정말 잘 썼다.').passed).toBe(true);
  });

  test('fails two occurrences', () => {
    expect(getFailedChecks(drill, '정말 대리가 보고서를 정말 잘 썼다.')).toEqual([
      { kind: 'mustNotRepeat', phrase: '정말', maxCount: 1, passed: false },
    ]);
  });
});

test.each([
  [12, true],
  [11, false],
])('with maxLength %i, 12 characters pass: %s', (maxLength, expected) => {
  const drill = createDrill({ checks: { maxLength } });

  expect(gradeAnswer(drill, ' 대리가 보고서를 썼다. ').passed).toBe(expected);
});

test.each([
  ['대리가 왔다. 보고서를 썼다.', true],
  ['대리가 왔어요 보고서를 썼어요', true],
  ['대리가 왔고. 보고서를 썼다.', false],
])('with minSentences 2, %j passes: %s', (answer, expected) => {
  const drill = createDrill({ checks: { minSentences: 2 } });

  expect(gradeAnswer(drill, answer).passed).toBe(expected);
});

describe('a model answer that ends with an auxiliary verb', () => {
  const drill = createDrill({ modelAnswer: '김 대리가 보고서를 작성해 주었다.' });

  test('fails the model answer without the auxiliary verb', () => {
    expect(getFailedChecks(drill, '김 대리가 보고서를 작성해')).toEqual([
      { kind: 'completeSentence', passed: false },
    ]);
  });

  test('passes the same words with a period', () => {
    expect(gradeAnswer(drill, '김 대리가 보고서를 작성해.').passed).toBe(true);
  });
});

test('fails a long answer that shares only its keywords with the drill', () => {
  const answer =
    '보고서가 바나나를 먹고 구름 위에서 낮잠을 자는 동안 대리는 코끼리와 함께 신나게 춤을 춘다.';

  expect(getFailedChecks(createDrill(), answer)).toEqual([{ kind: 'keepsContent', passed: false }]);
});

test('allows a repetition that the source has', () => {
  const drill = createDrill({ source: '보고서는 대리에 의해 한 장 한 장 작성되었다.' });

  expect(gradeAnswer(drill, '대리가 보고서를 한 장 한 장 썼다.').passed).toBe(true);
});

test('counts the sentences of an answer in NFD', () => {
  expect(countCompleteSentences('대리가 왔다. 보고서를 썼다.'.normalize('NFD'))).toBe(2);
});
