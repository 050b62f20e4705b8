import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import { createSnippet } from '@/domain/search/create-snippet';
import { getWorkRoute } from '@/providers/routes';
import { useLanguage } from '@/providers/use-language';
import type { PieceHit, WorkHit } from '@/storage/search-repository';
import { BookCover } from '@/ui/book-cover';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import { HighlightedText } from './highlighted-text';

export function WorkHitRow({ work, searchTerm }: { work: WorkHit; searchTerm: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => router.navigate(getWorkRoute(work.id))}
      style={[styles.item, styles.row]}
    >
      <BookCover genre={work.genre} width={38} />
      <View style={styles.fill}>
        <HighlightedText
          variant="heading"
          numberOfLines={3}
          text={work.title}
          searchTerm={searchTerm}
        />
        <Text variant="caption" color="textSecondary">
          {t(`common.genre.${work.genre}`)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

interface PieceHitRowProps {
  piece: PieceHit;
  searchTerm: string;
  onPress: () => void;
}

export function PieceHitRow({ piece, searchTerm, onPress }: PieceHitRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const snippet = piece.slotKey ? createSnippet(piece, searchTerm) : piece.excerpt;
  const slotLabel = piece.slotKey && getSkeletonSlot(piece.slotKey, language).label;
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <View style={styles.row}>
        <HighlightedText
          variant="heading"
          numberOfLines={2}
          text={piece.displayTitle}
          searchTerm={searchTerm}
          style={styles.fill}
        />
        {piece.status === 'draft' && (
          <Text variant="captionStrong" color="accent">
            {t('works.draftBadge')}
          </Text>
        )}
      </View>
      {snippet !== '' && (
        <HighlightedText
          variant="excerpt"
          color="textSecondary"
          text={snippet}
          searchTerm={searchTerm}
        />
      )}
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {[t(`common.genre.${piece.genre}`), slotLabel, piece.workTitle].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { gap: 4, paddingVertical: 15, borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  fill: { flex: 1 },
}));
