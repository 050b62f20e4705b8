import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { MAX_BAR_FONT_SCALE } from './theme';

export const STACK_HEADER_HEIGHT = 52;

interface StackHeaderProps {
  title?: string;
  /** Shown where the title would be. */
  content?: ReactNode;
  onBack?: () => void;
  /** The trailing actions. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  content,
  onBack = navigateBack,
  children,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="label"
            scale={1.1}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {content}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: STACK_HEADER_HEIGHT,
    paddingHorizontal: 6,
  },
  content: { flex: 1, paddingHorizontal: 4 },
});
