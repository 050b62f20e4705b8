import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SessionState } from '@/domain/drills/session-state';
import { IconButton } from '@/ui/icon-button';
import { navigateBack } from '@/ui/navigate-back';
import { ProgressBar } from '@/ui/progress-bar';
import { STACK_HEADER_HEIGHT } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN } from '@/ui/theme';

export function SessionHeader({
  session: { drills, results, step },
}: {
  session: SessionState;
}): ReactNode {
  const { t } = useTranslation();
  const drillCount = drills.length;
  const drillNumber = Math.min(results.length + 1, drillCount);
  const answeredCount = step?.grade ? drillNumber : results.length;

  return (
    <View style={styles.header}>
      <IconButton icon={X} label={t('drill.session.close')} onPress={navigateBack} />
      <ProgressBar
        label={t('drill.session.progress', { drillNumber, drillCount })}
        value={answeredCount}
        maxValue={drillCount}
        style={styles.progress}
      />
      <Text
        aria-hidden
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}
      >
        {drillNumber}/{drillCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: STACK_HEADER_HEIGHT,
    paddingLeft: 6,
    paddingRight: SCREEN_MARGIN,
  },
  progress: { flex: 1, height: 6, marginLeft: 6, marginRight: 14 },
  count: { fontVariant: ['tabular-nums'] },
});
