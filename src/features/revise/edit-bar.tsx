import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { useBackHandler } from '@/ui/use-back-handler';

export const EDIT_BAR_HEIGHT = 56;

/** Ends the edit of a paragraph. It rises with the keyboard. */
export function EditBar({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useBackHandler(onDone);

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.row}>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.status}
        >
          {t('revise.edit.status')}
        </Text>
        <Button label={t('common.done')} onPress={onDone} style={styles.button} />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: EDIT_BAR_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
  status: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 24 },
}));
