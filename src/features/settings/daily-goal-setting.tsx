import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from '@/domain/settings';
import { useChangeSettings, useSettings } from '@/providers/use-settings';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { DisclosureRow } from './disclosure-row';

const DAILY_GOALS = Array.from(
  { length: MAX_DAILY_GOAL - MIN_DAILY_GOAL + 1 },
  (_, index) => MIN_DAILY_GOAL + index,
);

export function DailyGoalSetting(): ReactNode {
  const { t } = useTranslation();
  const { dailyGoal } = useSettings();
  const changeSettings = useChangeSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectGoal(selectedGoal: number): void {
    changeSettings({ dailyGoal: selectedGoal });
    setIsSheetOpen(false);
  }

  return (
    <>
      <DisclosureRow
        icon={Target}
        label={t('settings.goal.label')}
        description={t('settings.goal.description')}
        value={t('settings.goal.value', { dailyGoal })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.goal.label')} onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary" style={styles.explanation}>
            {t('settings.goal.explanation')}
          </Text>
          <SegmentedControl
            label={t('settings.goal.label')}
            options={DAILY_GOALS}
            value={dailyGoal}
            columnCount={5}
            getOptionLabel={String}
            onChange={selectGoal}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ explanation: { marginBottom: 16 } });
