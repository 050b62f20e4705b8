import { createDrill } from '../../test/support/create-drill';
import { checkDrillFields } from './check-drill-fields';
import { checkDrillGrading } from './check-drill-grading';
import { checkDrillSequence } from './check-drill-sequence';
import { checkModelAnswerStyle } from './check-model-answer-style';
import { findNearDuplicates } from './find-near-duplicates';

test.each([checkDrillFields, checkDrillGrading, checkModelAnswerStyle])(
  '%p accepts a valid drill',
  (checkDrill) => {
    expect(checkDrill(createDrill())).toEqual([]);
  },
);

test.each(['금일|', '되.*다', 'ㄹ 수 있-', 'abc-'])('reports the syntax of entry %j', (entry) => {
  const drill = createDrill({ checks: { mustNotContain: [entry] } });

  expect(checkDrillFields(drill)).toEqual([expect.stringContaining('invalid syntax')]);
});

test('reports a maxLength with no room for a polite ending', () => {
  expect(checkDrillFields(createDrill({ checks: { maxLength: 16 } }))).toEqual([
    expect.stringContaining('at least 18'),
  ]);
});

test('names the check that an alternative answer fails', () => {
  const drill = createDrill({ alternativeAnswers: ['김 대리가 이 문서를 썼다.'] });

  expect(checkDrillGrading(drill)).toEqual([expect.stringMatching(/mustContain.*보고서/)]);
});

test('reports checks that miss the fault of the source', () => {
  expect(checkDrillGrading(createDrill({ checks: { mustNotContain: ['금일'] } }))).toEqual([
    expect.stringContaining('source must fail'),
  ]);
});

test('reports a wrong drill count', () => {
  expect(checkDrillSequence('active-voice', [createDrill()])).toEqual([
    'active-voice: expected 51 drills, got 1',
  ]);
});

test('reports a repeated id', () => {
  expect(checkDrillSequence('active-voice', [createDrill(), createDrill()])).toContain(
    'active-voice-01: expected id active-voice-02',
  );
});

test('reports a source that only swaps a noun of another', () => {
  const copy = createDrill({ id: 'verbs-01', source: '이 기획안은 김 대리에 의해 작성되었다.' });

  expect(findNearDuplicates([createDrill(), copy])).toEqual([
    'verbs-01: source is a near-duplicate of active-voice-01',
  ]);
});

test('reports a model answer that the reviser flags', () => {
  const drill = createDrill({ modelAnswer: '그 결정은 위원회에 의해 되어졌다.' });

  expect(checkModelAnswerStyle(drill)).toContainEqual(expect.stringContaining('의해'));
});
