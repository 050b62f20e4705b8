import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLicenseEntries } from '@/catalog/licenses';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { StackHeader } from '@/ui/stack-header';
import { SCREEN_MARGIN } from '@/ui/theme';

import { LicenseList } from './license-list';
import { LiteratureCredits } from './literature-credits';

const SECTIONS = ['literature', 'fonts', 'libraries'] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('literature');
  return (
    <Screen>
      <StackHeader title={t('read.credits.title')} />
      <View style={styles.sections}>
        <SegmentedControl
          label={t('read.credits.title')}
          options={SECTIONS}
          value={section}
          getOptionLabel={(option) => t(`read.credits.section.${option}`)}
          onChange={setSection}
        />
      </View>
      {section === 'literature' ? (
        <LiteratureCredits />
      ) : (
        <LicenseList key={section} entries={getLicenseEntries(section)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
});
