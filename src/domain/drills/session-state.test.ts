import { createDrill } from '../../../test/support/create-drill';
import { createSessionState, reduceSession, type SessionAction } from './session-state';

const drills = [createDrill({ id: 'first' }), createDrill({ id: 'second' })];
const PASS: SessionAction = { type: 'showGrade', grade: { passed: true, checkResults: [] } };
const FAIL: SessionAction = { type: 'showGrade', grade: { passed: false, checkResults: [] } };
const TRY_AGAIN: SessionAction = { type: 'tryAgain' };
const FINISH: SessionAction = { type: 'finishDrill', drillId: 'first' };

function applyActions(actions: SessionAction[]) {
  return actions.reduce(reduceSession, createSessionState({ drills, lessonTechniques: [] }));
}

test.each([
  ['no submission', 'skipped', []],
  ['a failure and a skip', 'failed', [FAIL, TRY_AGAIN]],
  ['a corrected failure', 'passed', [FAIL, TRY_AGAIN, PASS]],
  ['a pass and a failed second try', 'passed', [PASS, TRY_AGAIN, FAIL]],
])('summarizes a drill with %s as %s', (_, expectedOutcome, actions) => {
  expect(applyActions([...actions, FINISH]).results).toMatchObject([{ outcome: expectedOutcome }]);
});

test('advances one drill when the same drill is finished twice', () => {
  expect(applyActions([FINISH, FINISH]).step?.drill.id).toBe('second');
});

test('keeps the graded answer when a change arrives after Submit', () => {
  const { step } = applyActions([FAIL, { type: 'changeAnswer', answer: '늦게 온 글자' }]);

  expect(step).toMatchObject({ answer: drills[0].source, hasEdits: false });
});
