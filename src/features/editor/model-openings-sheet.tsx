import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Genre } from '@/domain/genre';
import { selectOpenings } from '@/domain/literature/select-openings';
import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import { getReaderRoute } from '@/providers/routes';
import { useServices } from '@/providers/services-context';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

interface ModelOpeningsSheetProps {
  genre: Genre;
  /** Each slot starts on a different page of openings. */
  slotKey: SlotKey;
  onClose: () => void;
}

export function ModelOpeningsSheet({
  genre,
  slotKey,
  onClose,
}: ModelOpeningsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { literature } = useServices();
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(getSlotKeys(genre).indexOf(slotKey));
  const { texts, hasOthers } = selectOpenings(literature.listTexts(), genre, pageIndex);

  function openReader(textId: string): void {
    onClose();
    router.navigate(getReaderRoute(textId, { position: 'start' }));
  }

  const footer = hasOthers ? (
    <Button
      variant="secondary"
      icon={RefreshCw}
      label={t('editor.openings.showOthers')}
      onPress={() => setPageIndex(pageIndex + 1)}
    />
  ) : undefined;

  return (
    <Sheet
      title={t('editor.openings.title')}
      contentKey={String(pageIndex)}
      footer={footer}
      onClose={onClose}
    >
      <Text variant="caption" color="textSecondary">
        {t('editor.openings.description')}
      </Text>
      {texts.map((text) => (
        <Touchable
          key={text.id}
          role="link"
          onPress={() => openReader(text.id)}
          style={styles.opening}
        >
          <View style={styles.openingText}>
            <Text variant="manuscript" scale={0.95} numberOfLines={4}>
              {text.openingSentence.replaceAll('\n\n', '\n')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${text.title} · ${text.authorLabel}`}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  opening: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  openingText: { flex: 1, gap: 4 },
}));
