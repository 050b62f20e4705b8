import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

interface SectionDividerProps {
  /** The index of the section below the divider. */
  sectionIndex: number;
  onPress: () => void;
}

export function SectionDivider({ sectionIndex, onPress }: SectionDividerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('editor.sections.joinLabel', {
        firstNumber: sectionIndex,
        secondNumber: sectionIndex + 1,
      })}
      onPress={onPress}
      style={styles.divider}
    >
      <View style={styles.rule} />
      <Text variant="caption" color="textSecondary" align="center" style={styles.label}>
        {`${t('editor.sections.divider')} · `}
        <Text variant="captionStrong" color="accent">
          {t('editor.sections.join')}
        </Text>
      </Text>
      <View style={styles.rule} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  rule: { flexGrow: 1, minWidth: 12, height: 1, backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
