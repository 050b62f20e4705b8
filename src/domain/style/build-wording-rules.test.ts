import { buildWordingRules } from './build-wording-rules';
import type { Fragments } from './rule-file-schema';

function expandSource(source: string, fragments: Fragments) {
  const definition = {
    id: 'sample',
    title: '제목',
    explanation: '설명',
    hint: '방향',
    example: { before: '전', after: '후' },
    technique: 'hedges' as const,
    patterns: [{ source }],
    matches: {},
    nonMatches: [],
  };
  const [rule] = buildWordingRules([{ category: 'hedge', rules: [definition] }], fragments);
  return rule?.patterns[0]?.source;
}

test('expands nested fragments and word lists', () => {
  expect(expandSource('«{OUTER}»', { OUTER: '{INNER}다', INNER: ['가', '나'] })).toBe(
    '«(?:(?:가|나)다)»',
  );
});

test('leaves a quantifier unchanged', () => {
  expect(expandSource('«가»나{0,2}', {})).toBe('«가»나{0,2}');
});

test('rejects an undefined fragment', () => {
  expect(() => expandSource('«가»{MISSING}', {})).toThrow('Fragment {MISSING} is not defined');
});
