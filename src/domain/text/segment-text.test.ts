import fc from 'fast-check';

import { segmentText } from './segment-text';

test('returns no run for empty text', () => {
  expect(segmentText('', [{ start: 0, end: 1 }])).toEqual([]);
});

test('returns one plain run when no span covers a character', () => {
  expect(segmentText('abc', [{ start: 1, end: 1 }])).toEqual([
    { start: 0, end: 3, text: 'abc', spans: [] },
  ]);
});

test('lists every span that covers a run, in input order', () => {
  const second = { start: 2, end: 5 };
  const first = { start: 1, end: 3 };

  const runs = segmentText('abcdef', [second, first]);

  expect(runs.map((run) => [run.text, run.spans])).toEqual([
    ['a', []],
    ['b', [first]],
    ['c', [second, first]],
    ['de', [second]],
    ['f', []],
  ]);
});

test('returns non-empty runs that join to the text for any spans', () => {
  const index = fc.integer({ min: -3, max: 20 });
  const spans = fc.array(fc.record({ start: index, end: index }));

  fc.assert(
    fc.property(fc.string(), spans, (text, randomSpans) => {
      const runTexts = segmentText(text, randomSpans).map((run) => run.text);

      expect(runTexts.join('')).toBe(text);
      expect(runTexts).not.toContain('');
    }),
    { seed: 1 },
  );
});
