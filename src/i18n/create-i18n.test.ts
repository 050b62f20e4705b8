const INTL_MEMBERS_MISSING_FROM_HERMES = [
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

beforeAll(() => INTL_MEMBERS_MISSING_FROM_HERMES.forEach((name) => delete Intl[name]));

test.each([
  ['en', 1, '1 character'],
  ['en', 12345, '12,345 characters'],
  ['ko', 1, '1자'],
])('formats a count in %s of %d with the Intl of Hermes', (language, count, expectedText) => {
  const { t } = jest.requireActual('./create-i18n').createI18n(language);

  expect(t('common.characterCount', { count })).toBe(expectedText);
});
