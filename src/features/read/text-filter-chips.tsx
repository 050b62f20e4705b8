import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Genre } from '@/domain/genre';
import { LITERARY_TECHNIQUES } from '@/domain/literature/literary-technique';
import type { TextFilter } from '@/domain/literature/select-texts';
import { Chip, type ChipColors } from '@/ui/chip';
import { SCREEN_MARGIN } from '@/ui/theme';

const GENRE_ORDER: readonly Genre[] = ['essay', 'story', 'poem', 'free'];
const TECHNIQUE_COLORS: ChipColors = {
  background: 'background',
  text: 'textSecondary',
  border: 'border',
};
const SELECTED_TECHNIQUE_COLORS: ChipColors = {
  background: 'accentMuted',
  text: 'accent',
  border: 'accent',
};

interface TextFilterChipsProps {
  filter: TextFilter;
  totalTextCount: number;
  onChange: (changes: Partial<TextFilter>) => void;
}

export function TextFilterChips({
  filter,
  totalTextCount,
  onChange,
}: TextFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <ChipRow>
        <Chip
          label={t('read.allTexts', { textCount: totalTextCount })}
          isSelected={filter.genre === null}
          onPress={() => onChange({ genre: null })}
        />
        {GENRE_ORDER.map((genre) => (
          <Chip
            key={genre}
            label={t(`common.genre.${genre}`)}
            isSelected={filter.genre === genre}
            onPress={() => onChange({ genre: filter.genre === genre ? null : genre })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {LITERARY_TECHNIQUES.map((technique) => (
          <Chip
            key={technique}
            label={t(`common.literaryTechnique.${technique}`)}
            colors={TECHNIQUE_COLORS}
            selectedColors={SELECTED_TECHNIQUE_COLORS}
            isSelected={filter.technique === technique}
            onPress={() =>
              onChange({ technique: filter.technique === technique ? null : technique })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Scrolls instead of wrapping, so that large text leaves room for the list below. */
function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, paddingHorizontal: SCREEN_MARGIN } });
