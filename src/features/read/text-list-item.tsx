import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { estimateReadingMinutes } from '@/domain/literature/estimate-reading-minutes';
import type { LiteraryTechnique } from '@/domain/literature/literary-technique';
import type { LiteraryTextMetadata } from '@/domain/literature/literary-text';
import { getReaderRoute } from '@/providers/routes';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

const MAIN_TECHNIQUE_COUNT = 3;

interface TextListItemProps {
  text: LiteraryTextMetadata;
  isRead: boolean;
  /** Listed even when it is not among the main techniques of `text`. */
  selectedTechnique: LiteraryTechnique | null;
}

export function TextListItem({ text, isRead, selectedTechnique }: TextListItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const details = [
    t(`common.genre.${text.genre}`),
    t('read.readingTime', { minutes: estimateReadingMinutes(text.characterCount) }),
    text.techniques
      .filter((technique, index) => index < MAIN_TECHNIQUE_COUNT || technique === selectedTechnique)
      .map((technique) => t(`common.literaryTechnique.${technique}`))
      .join(', '),
  ];

  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(getReaderRoute(text.id))}
      style={styles.item}
    >
      <View style={styles.header}>
        <View style={styles.titleAndAuthor}>
          <Text variant="heading">{text.title}</Text>
          <Text variant="caption" color="textSecondary">
            {text.authorLabel}
          </Text>
        </View>
        {isRead && (
          <View style={styles.readMark}>
            <Icon icon={Check} size={14} color="success" />
            <Text variant="caption" color="success">
              {t('read.readMark')}
            </Text>
          </View>
        )}
      </View>
      <Text variant="excerpt" numberOfLines={1}>
        {text.openingSentence.replace(/\n+/g, text.genre === 'poem' ? ' / ' : ' ')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {details.join(' · ')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { gap: 3, paddingVertical: 15, borderBottomWidth: 1, borderColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titleAndAuthor: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  readMark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
