import { getStyleRules } from '@/catalog/style-rules';
import { createStyleChecker } from '@/domain/style/create-style-checker';

import { createI18n } from './create-i18n';
import { getStrings } from './get-strings';

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

test('has no Korean string that the reviser flags', () => {
  const { findFlags } = createStyleChecker(getStyleRules());

  const flaggedStrings = flattenStrings(getStrings('ko')).flatMap(([key, text]) =>
    findFlags(text).map(
      ({ ruleId, start, end }) => `${key}: ${ruleId} "${text.slice(start, end)}"`,
    ),
  );

  expect(flaggedStrings).toEqual([]);
});

test('interpolates a title as plain text', () => {
  const title = '<b>{{count}} $t(common.back) $& & "봄"';

  expect(createI18n('en').t('write.draftMenu', { title })).toBe(`Options for ${title}`);
});
