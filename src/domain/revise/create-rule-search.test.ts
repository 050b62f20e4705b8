import { getStyleRules } from '@/catalog/style-rules';

import { createRuleSearch } from './create-rule-search';

const searchRules = createRuleSearch(getStyleRules());

test('returns every rule for a blank query', () => {
  expect(searchRules(' ')).toHaveLength(getStyleRules().length);
});

test.each([
  ['its title without spaces', '에의해'],
  ['its title in NFD', '에 의해'.normalize('NFD')],
  ['a sentence that it flags', '법에 의하여 보호받는다.'],
])('finds a rule by %s', (_description, query) => {
  expect(searchRules(query).map((rule) => rule.id)).toContain('agent-passive');
});

test('treats pattern syntax as text', () => {
  expect(searchRules('(.*')).toEqual([]);
});
