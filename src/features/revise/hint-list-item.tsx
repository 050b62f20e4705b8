import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSpanContext } from '@/domain/revise/get-span-context';
import type { Hint } from '@/domain/revise/hint';
import { Icon } from '@/ui/icon';
import { Text, TextSpan } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import { getHighlightStyle } from './get-highlight-style';

export function HintListItem({ hint, onPress }: { hint: Hint; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { before, text, after } = getSpanContext(hint.paragraph.text, hint);
  const categoryName = t(`common.styleCategory.${hint.category}`);
  const description = `${categoryName}, ${hint.rule.title}, ${before}${text}${after}`;

  return (
    <Touchable
      aria-label={hint.isDismissed ? `${t('revise.list.restore')}: ${description}` : description}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong" color={hint.category}>
            {categoryName}
          </Text>
          {` · ${hint.rule.title}`}
        </Text>
        <Text variant="excerpt" numberOfLines={3}>
          {before}
          <TextSpan style={getHighlightStyle(theme, hint.category, false)}>{text}</TextSpan>
          {after}
        </Text>
      </View>
      {hint.isDismissed ? (
        <Text variant="captionStrong" color="accent" style={styles.action}>
          {t('revise.list.restore')}
        </Text>
      ) : (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  text: { flex: 1, gap: 4 },
  action: { maxWidth: '35%' },
});
