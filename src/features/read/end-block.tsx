import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';

export function EndBlock({ onShowMarkList }: { onShowMarkList: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.endMark}>
        <View style={styles.rule} />
        <Text variant="excerpt" color="textSecondary">
          {t('read.reader.end')}
        </Text>
        <View style={styles.rule} />
      </View>
      <Button
        variant="secondary"
        icon={Highlighter}
        label={t('read.reader.reviewNotes')}
        onPress={onShowMarkList}
      />
      <Button
        variant="text"
        role="link"
        label={t('read.credits.title')}
        onPress={() => router.navigate('/credits')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { gap: 8 },
  endMark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingTop: 36,
    paddingBottom: 24,
  },
  rule: { width: 40, height: 1, backgroundColor: colors.gridLine },
}));
