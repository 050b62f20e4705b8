import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { navigateBack } from '@/ui/navigate-back';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { useContentPadding } from '@/ui/use-content-padding';

interface ReviewBarProps {
  /** Whether the text shows a hint, after the category filter. */
  hasHints: boolean;
  isFiltered: boolean;
  /** The bar replaces the hint sheet, so it must not receive the second tap of a double tap. */
  ignoresPresses: boolean;
  onReview: () => void;
  onClearFilter: () => void;
}

/** The next step, shown below the text while no hint is open and no paragraph is being edited. */
export function ReviewBar({
  hasHints,
  isFiltered,
  ignoresPresses,
  onReview,
  onClearFilter,
}: ReviewBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const barStyle = [styles.bar, useContentPadding(10), ignoresPresses && styles.inert];

  if (!hasHints && !isFiltered) {
    return (
      <View style={[barStyle, styles.noHints]}>
        <View style={styles.titleRow}>
          <Icon icon={CircleCheck} color="success" />
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.text}
          >
            {t('revise.noHints.title')}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('revise.noHints.description')}
        </Text>
        <Button
          variant="secondary"
          label={t('revise.noHints.action')}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={navigateBack}
          style={styles.backButton}
        />
      </View>
    );
  }
  return (
    <View style={[barStyle, styles.row]}>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {t(hasHints ? 'revise.instructions' : 'revise.noCategoryHints')}
      </Text>
      <Button
        variant={hasHints ? 'primary' : 'secondary'}
        label={t(hasHints ? 'revise.reviewHints' : 'revise.showAllCategories')}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={hasHints ? onReview : onClearFilter}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  inert: { pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingTop: 10 },
  noHints: { gap: 6, paddingTop: 16 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, maxWidth: '55%' },
  backButton: { marginTop: 6 },
}));
