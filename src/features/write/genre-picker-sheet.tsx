import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import { type Genre, GENRES } from '@/domain/genre';
import { getSlotKeys } from '@/domain/skeleton';
import { useLanguage } from '@/providers/use-language';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { COVER_COLORS } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

/** Decorative, so the same in both languages. */
const COVER_TEXTS: Record<Genre, string> = {
  free: '자\n유',
  essay: '수\n필',
  story: '소\n설',
  poem: '시',
};

interface GenrePickerSheetProps {
  onSelect: (genre: Genre) => void;
  onClose: () => void;
}

export function GenrePickerSheet({ onSelect, onClose }: GenrePickerSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectGenre(genre: Genre): void {
    onClose();
    onSelect(genre);
  }

  function openImport(): void {
    onClose();
    router.navigate('/import');
  }

  return (
    <Sheet
      title={t('write.genrePicker.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('write.importDraft')} onPress={openImport} />}
    >
      {GENRES.map((genre) => (
        <GenreRow key={genre} genre={genre} onPress={() => selectGenre(genre)} />
      ))}
    </Sheet>
  );
}

function GenreRow({ genre, onPress }: { genre: Genre; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const label = t(`common.genre.${genre}`);
  const description =
    genre === 'free'
      ? t('write.genrePicker.freeDescription')
      : getSlotKeys(genre)
          .map((slotKey) => getSkeletonSlot(slotKey, language).shortLabel)
          .join(' · ');

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.cover, { backgroundColor: COVER_COLORS[genre] }]}>
        <Text variant="heading" scale={0.75} allowFontScaling={false} style={styles.coverText}>
          {COVER_TEXTS[genre]}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="heading">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  cover: {
    width: 44,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2,
    borderTopLeftRadius: 7,
    borderBottomLeftRadius: 7,
  },
  coverText: { color: COVER_COLORS.label },
  text: { flex: 1 },
}));
