// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/settings';

import { getStrings } from './get-strings';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: getStrings(language) } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt a writer's title.
    interpolation: { escapeValue: false },
  });
  return instance;
}
