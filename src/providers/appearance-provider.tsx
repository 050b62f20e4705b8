import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { resolveLanguage, type Settings, TEXT_SCALES } from '@/domain/settings';
import { createI18n } from '@/i18n/create-i18n';
import { THEMES } from '@/ui/theme';
import { ManuscriptScaleContext, ThemeContext } from '@/ui/theme-context';

interface AppearanceProviderProps {
  settings: Settings;
  deviceLanguageCode: string;
  children: ReactNode;
}

/** Provides the language, the theme and the manuscript text size. It needs no database. */
export function AppearanceProvider({
  settings,
  deviceLanguageCode,
  children,
}: AppearanceProviderProps): ReactNode {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? systemColorScheme : settings.theme;
  const barContentStyle = colorScheme === 'dark' ? 'light' : 'dark';
  const language = resolveLanguage(settings.language, deviceLanguageCode);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={THEMES[colorScheme]}>
        <ManuscriptScaleContext value={TEXT_SCALES[settings.manuscriptTextSize]}>
          <StatusBar style={barContentStyle} />
          <NavigationBar style={barContentStyle} />
          {children}
        </ManuscriptScaleContext>
      </ThemeContext>
    </I18nextProvider>
  );
}
