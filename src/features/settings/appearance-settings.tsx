import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_PREFERENCES, TEXT_SIZES, THEME_PREFERENCES } from '@/domain/settings';
import { useChangeSettings, useSettings } from '@/providers/use-settings';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { ChoiceField } from './choice-field';

/** Manuscripts are Korean in either interface language. */
const SAMPLE_MANUSCRIPT = '창을 여니 비 냄새가 먼저 들어왔다. 나는 연필을 깎고 첫 줄을 적었다.';

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const changeSettings = useChangeSettings();

  return (
    <>
      <ChoiceField
        label={t('settings.theme.label')}
        options={THEME_PREFERENCES}
        value={settings.theme}
        getOptionLabel={(theme) => t(`settings.theme.${theme}`)}
        onChange={(theme) => changeSettings({ theme })}
      />
      <ChoiceField
        label={t('settings.language.label')}
        options={LANGUAGE_PREFERENCES}
        value={settings.language}
        getOptionLabel={(language) => t(`settings.language.${language}`)}
        onChange={(language) => changeSettings({ language })}
      />
      <ChoiceField
        label={t('settings.textSize')}
        options={TEXT_SIZES}
        value={settings.manuscriptTextSize}
        getOptionLabel={(textSize) => t(`common.textSize.${textSize}`)}
        onChange={(manuscriptTextSize) => changeSettings({ manuscriptTextSize })}
      />
      <Card>
        <Text variant="manuscript" accessibilityLanguage="ko">
          {SAMPLE_MANUSCRIPT}
        </Text>
      </Card>
    </>
  );
}
