import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/button';
import { KeyboardBar } from '@/ui/keyboard-bar';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/ui/theme';
import { useBackHandler } from '@/ui/use-back-handler';

export const EDIT_BAR_HEIGHT = 56;

/** Ends the edit of a paragraph. It rises with the keyboard. */
export function EditBar({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  useBackHandler(onDone);

  return (
    <KeyboardBar style={styles.bar}>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.status}
      >
        {t('revise.edit.status')}
      </Text>
      <Button
        label={t('common.done')}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={onDone}
        style={styles.button}
      />
    </KeyboardBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 12, minHeight: EDIT_BAR_HEIGHT, paddingHorizontal: SCREEN_MARGIN },
  status: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 24 },
});
