import type { TextStyle } from 'react-native';

import type { StyleCategory } from '@/domain/style/style-category';
import type { Theme } from '@/ui/theme';

/** A long sentence never gets a solid fill, so the phrase highlights inside it stay legible. */
export function getHighlightStyle(
  { colors }: Theme,
  category: StyleCategory,
  isSelected: boolean,
): TextStyle {
  if (category === 'long') {
    return isSelected
      ? { backgroundColor: colors.longMuted, color: colors.long, textDecorationLine: 'underline' }
      : { backgroundColor: colors.longMuted };
  }
  return isSelected
    ? { backgroundColor: colors[category], color: colors.background }
    : { backgroundColor: colors[`${category}Muted`], color: colors[category] };
}
