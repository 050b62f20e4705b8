import { createDrill } from '../../../test/support/create-drill';
import { selectDrills } from './select-drills';

const TECHNIQUES = { r: 'redundancy', h: 'hedges', v: 'verbs' } as const;

function getTimestamp(day) {
  return day === undefined ? null : `2027-03-${String(day).padStart(2, '0')}T00:00:00.000Z`;
}

/** Each of `prefixes` has the drills 1 to 8. `passed` and `failed` map a drill id to a day. */
function selectFrom({ prefixes = 'r', passed = {}, failed = {}, flags = {}, skipped = '' }) {
  const histories = [...prefixes].flatMap((prefix) =>
    Array.from({ length: 8 }, (_, index) => {
      const id = `${prefix}${index + 1}`;
      return {
        drill: createDrill({ id, technique: TECHNIQUES[prefix] }),
        lastPassedAt: getTimestamp(passed[id]),
        lastFailedAt: getTimestamp(failed[id]),
      };
    }),
  );
  const flagCounts = new Map(
    Object.keys(flags).map((prefix) => [TECHNIQUES[prefix], flags[prefix]]),
  );
  return selectDrills({ histories, flagCounts, skippedDrillIds: skipped.split(' ') });
}

function selectIds(options) {
  return selectFrom(options)
    .map(({ drill }) => drill.id)
    .join(' ');
}

const ALL_PASSED = { r1: 8, r2: 7, r3: 6, r4: 5, r5: 4, r6: 3, r7: 2, r8: 1 };

test('starts a technique with its first five drills', () => {
  expect(selectIds({})).toBe('r1 r2 r3 r4 r5');
});

test('selects failures before unseen drills of the most flagged technique', () => {
  const ids = selectIds({ prefixes: 'rhv', failed: { r1: 2, r2: 1 }, flags: { h: 2, v: 9 } });

  expect(ids).toBe('r2 r1 v1 v2 v3');
});

test('gives the reason for each drill', () => {
  const drills = selectFrom({ prefixes: 'rh', failed: { r1: 1 }, flags: { h: 1, r: 0 } });

  expect(drills.map(({ reason }) => reason).join(' ')).toBe('retry flagged flagged flagged unseen');
});

test('prefers the least practised techniques when nothing is flagged', () => {
  expect(selectIds({ prefixes: 'rhv', passed: { r1: 1 } })).toBe('h1 h2 h3 v1 v2');
});

test('does not retry a failure that was corrected', () => {
  expect(selectIds({ failed: { r1: 1 }, passed: { r1: 2 } })).toBe('r2 r3 r4 r5 r6');
});

test('fills a session with five failures', () => {
  expect(selectIds({ failed: { r1: 1, r2: 2, r3: 3, r4: 4, r5: 5 } })).toBe('r1 r2 r3 r4 r5');
});

test('selects unseen drills before a failure that was skipped', () => {
  expect(selectIds({ failed: { r1: 1 }, skipped: 'r1' })).toBe('r2 r3 r4 r5 r6');
});

test('selects skipped drills after the unseen ones', () => {
  expect(selectIds({ skipped: 'r1 r2 r3 r4 r5' })).toBe('r6 r7 r8 r1 r2');
});

test('resumes after the last attempted drill when no skip is known', () => {
  expect(selectIds({ passed: { r5: 1 } })).toBe('r6 r7 r8 r1 r2');
});

test('selects the earliest skips when every drill is skipped', () => {
  expect(selectIds({ skipped: 'r6 r7 r8 r1 r2 r3 r4 r5' })).toBe('r6 r7 r8 r1 r2');
});

test('selects the last unpassed drill although it was skipped', () => {
  const ids = selectIds({ passed: { ...ALL_PASSED, r1: undefined }, skipped: 'r1' });

  expect(ids).toBe('r1 r8 r7 r6 r5');
});

test('reviews a completed technique from the least recently practised drill', () => {
  expect(selectIds({ passed: ALL_PASSED })).toBe('r8 r7 r6 r5 r4');
});
