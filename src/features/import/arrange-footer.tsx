import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import type { ArrangedSlot } from '@/domain/drafts/slot-boundaries';
import type { Action } from '@/providers/use-action';
import { useLanguage } from '@/providers/use-language';
import { Button } from '@/ui/button';
import { ScreenFooter } from '@/ui/screen-footer';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface ArrangeFooterProps {
  slots: readonly ArrangedSlot[];
  importAction: Action<void>;
  isConfirmDisabled: boolean;
  /** `null` when the draft has too few lines for every slot. */
  onFillAllSlots: (() => void) | null;
}

export function ArrangeFooter({
  slots,
  importAction,
  isConfirmDisabled,
  onFillAllSlots,
}: ArrangeFooterProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const emptySlotLabels = slots
    .filter(({ lines }) => lines.length === 0)
    .map(({ slotKey }) => getSkeletonSlot(slotKey, language).label);

  return (
    <ScreenFooter>
      {emptySlotLabels.length > 0 && (
        <View style={styles.summary}>
          <Text
            variant="caption"
            color="textSecondary"
            align={onFillAllSlots ? 'left' : 'center'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.summaryText}
          >
            {t('editor.emptySlots', { labels: emptySlotLabels.join(', ') })}
          </Text>
          {onFillAllSlots && (
            <Touchable onPress={onFillAllSlots} style={styles.link}>
              <Text
                variant="captionStrong"
                color="accent"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {t('import.arrange.fillAllSlots')}
              </Text>
            </Touchable>
          )}
        </View>
      )}
      <Button
        label={t('import.arrange.confirm')}
        disabled={isConfirmDisabled}
        isBusy={importAction.isPending}
        onPress={() => importAction.run()}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: -8 },
  summaryText: { flex: 1, paddingVertical: 8 },
  link: { justifyContent: 'center' },
});
