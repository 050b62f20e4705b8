import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { PieceChecker } from '@/domain/revise/create-piece-checker';
import { filterHints } from '@/domain/revise/filter-hints';
import type { FlagDismissal } from '@/domain/revise/hint';
import { STYLE_CATEGORIES, type StyleCategory } from '@/domain/style/style-category';
import type { PieceSession } from '@/services/pieces/piece-session';
import { Chip } from '@/ui/chip';
import { SCREEN_MARGIN } from '@/ui/theme';

import { useStoreFlagCounts } from './use-store-flag-counts';

interface CategoryFilterProps {
  session: PieceSession;
  checkPiece: PieceChecker;
  dismissals: readonly FlagDismissal[];
  /** A hidden filter still stores the counts. */
  isHidden: boolean;
  /** `null` shows every category. */
  selectedCategory: StyleCategory | null;
  onSelect: (category: StyleCategory | null) => void;
}

/**
 * A chip for each category with its count of undismissed hints. This is the only part of the screen
 * that follows each keystroke, so it also stores the counts.
 */
export function CategoryFilter({
  session,
  checkPiece,
  dismissals,
  isHidden,
  selectedCategory,
  onSelect,
}: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const slots = useDeferredValue(useStore(session.store, ({ content }) => content.slots));
  const { activeHints } = filterHints(checkPiece(slots, dismissals), null);
  useStoreFlagCounts(session.piece.id, activeHints);
  if (isHidden) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {STYLE_CATEGORIES.map((category) => {
        const hintCount = activeHints.filter((hint) => hint.category === category).length;
        const isSelected = category === selectedCategory;
        return (
          <Chip
            key={category}
            label={t('revise.chipLabel', {
              name: t(`common.styleCategory.${category}`),
              total: hintCount,
            })}
            isSelected={isSelected}
            colors={hintCount > 0 ? { background: `${category}Muted`, text: category } : undefined}
            selectedColors={{ background: category, text: 'background' }}
            onPress={() => onSelect(isSelected ? null : category)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
