import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Hint } from '@/domain/revise/hint';
import { findReplacement, type Replacement } from '@/domain/style/find-replacement';
import { normalizeText } from '@/domain/text/normalize-text';
import { Text, TextSpan } from '@/ui/text';
import { FONTS, MAX_BAR_FONT_SCALE, RADII } from '@/ui/theme';
import { useTheme } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

interface ReplacementButtonProps {
  hint: Hint;
  onReplace: (replacement: Replacement) => void;
}

/** Offers the one-tap replacement of `hint`, or renders nothing when it has none. */
export function ReplacementButton({ hint, onReplace }: ReplacementButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const replacement = findReplacement(hint.paragraph.text, hint, hint.rule);
  if (!replacement) return null;

  const before = normalizeText(
    hint.paragraph.text.slice(replacement.start, replacement.end),
  ).trim();
  const after = replacement.text.trim();
  const isRemoval = after === '';
  const label = isRemoval
    ? t('revise.hint.removeLabel', { before })
    : t('revise.hint.replaceLabel', { before, after });

  return (
    <Touchable
      aria-label={label}
      onPress={() => onReplace(replacement)}
      style={[styles.button, { backgroundColor: colors[`${hint.category}Muted`] }]}
    >
      <Text variant="excerpt" scale={1.1} style={styles.preview}>
        <TextSpan style={[styles.before, { color: colors[hint.category] }]}>{before}</TextSpan>
        {!isRemoval && <TextSpan style={styles.after}>{` → ${after}`}</TextSpan>}
      </Text>
      <View style={[styles.badge, { backgroundColor: colors[hint.category] }]}>
        <Text variant="captionStrong" color="background" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t(isRemoval ? 'revise.hint.remove' : 'revise.hint.replace')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginVertical: 4,
    paddingVertical: 9,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: RADII.button,
  },
  preview: { flex: 1 },
  before: { textDecorationLine: 'line-through' },
  after: { fontFamily: FONTS.serifBold },
  badge: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADII.pill },
});
