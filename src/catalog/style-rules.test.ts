import { createStyleChecker } from '@/domain/style/create-style-checker';
import { applyReplacement, findReplacement } from '@/domain/style/find-replacement';

import { getStyleRules, parseRuleFiles } from './style-rules';

const rules = getStyleRules();
const wordingRules = rules.filter((rule) => rule.category !== 'long');
const definitions = parseRuleFiles().flatMap((ruleFile) => ruleFile.rules);
const { findFlags } = createStyleChecker(rules);

const QUOTED_FORM = /‘[^’]*’/g;

/** Returns `text` after the replacement of each flag in turn, or null where a flag has none. */
function listRevisions(ruleId: string, text: string) {
  const rule = rules.find(({ id }) => id === ruleId)!;
  return createStyleChecker([rule])
    .findFlags(text)
    .map((flag) => findReplacement(text, flag, rule))
    .map((replacement) => replacement && applyReplacement(text, replacement));
}

test('gives every rule its own id', () => {
  expect(new Set(rules.map(({ id }) => id)).size).toBe(rules.length);
});

test('gives every rule its own title', () => {
  expect(new Set(rules.map(({ title }) => title)).size).toBe(rules.length);
});

test('bounds every quantifier, which keeps matching linear', () => {
  const unboundedRules = wordingRules.filter(({ patterns }) =>
    patterns.some(({ source }) => /[*+]|,\}/.test(source)),
  );

  expect(unboundedRules.map(({ id }) => id)).toEqual([]);
});

// Patterns compile on first use, so an example alone may leave a syntax error unnoticed.
test.each(wordingRules)('compiles every pattern of $id', ({ patterns }) => {
  const sources = patterns.map(({ source }) => source.replace('«', '(?:').replace('»', ')'));

  expect(() => sources.map((source) => new RegExp(source))).not.toThrow();
});

describe.each(rules)('$id description', ({ id, title, explanation, hint, example }) => {
  test('has an example that raises the rule among all rules', () => {
    expect(findFlags(example.before).map(({ ruleId }) => ruleId)).toContain(id);
  });

  test('is free of flags outside its quoted forms', () => {
    const text = [title, explanation, hint, example.after].join('\n').replace(QUOTED_FORM, '‘’');

    expect(findFlags(text)).toEqual([]);
  });
});

describe.each(definitions)('$id patterns', ({ id, matches, nonMatches }) => {
  test.each(Object.entries(matches))('flags %j with the revision %j', (text, expectedText) => {
    expect(listRevisions(id, text)[0]).toBe(expectedText);
  });

  test.each(nonMatches)('does not flag %j', (text) => {
    expect(listRevisions(id, text)).toEqual([]);
  });
});

// One word alone cannot reach `minOccurrences`.
const wordListEntries = definitions
  .filter(({ minOccurrences }) => minOccurrences === undefined)
  .flatMap(({ id, nouns, verbs, phrases }) =>
    Object.entries({ ...nouns, ...verbs, ...phrases }).map(([word, expectedText]) => ({
      id,
      word,
      expectedText,
    })),
  );

test.each(wordListEntries)(
  'revises the listed word $word to $expectedText',
  ({ id, word, expectedText }) => {
    expect(listRevisions(id, word)).toEqual([expectedText]);
  },
);
