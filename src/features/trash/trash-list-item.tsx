import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrashItem } from '@/domain/trash';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { restorePiece, restoreWork } from '@/services/trash/restore-from-trash';
import { BookCover } from '@/ui/book-cover';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { useShowToast } from '@/ui/toast';

import { ManuscriptThumbnail } from './manuscript-thumbnail';

const THUMBNAIL_WIDTH = 44;
const EXPIRY_WARNING_DAYS = 3;

interface TrashListItemProps {
  item: TrashItem;
  remainingDays: number;
  onDelete: () => void;
}

export function TrashListItem({ item, remainingDays, onDelete }: TrashListItemProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const title = item.title || t('common.untitled');
  const restoreAction = useAction(async () => {
    await (item.kind === 'work' ? restoreWork(services, item.id) : restorePiece(services, item.id));
    const isInWork = item.kind === 'work' || item.workTitle !== null;
    showToast({ message: t(isInWork ? 'trash.restoredToWorks' : 'trash.restoredToDrafts') });
  });

  return (
    <Card style={styles.card}>
      <TrashItemSummary item={item} title={title} />
      <View style={styles.actions}>
        <Text
          variant="captionStrong"
          color={remainingDays <= EXPIRY_WARNING_DAYS ? 'accent' : 'textSecondary'}
          style={styles.remainingDays}
        >
          {t('trash.remainingDays', { count: remainingDays })}
        </Text>
        <IconButton
          icon={Trash}
          label={t('trash.deleteItem', { title })}
          color="textSecondary"
          onPress={onDelete}
        />
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('trash.restore')}
          aria-label={t('trash.restoreItem', { title })}
          isBusy={restoreAction.isPending}
          onPress={() => restoreAction.run()}
          style={styles.restoreButton}
        />
      </View>
    </Card>
  );
}

function TrashItemSummary({ item, title }: { item: TrashItem; title: string }): ReactNode {
  const { t } = useTranslation();
  const isWork = item.kind === 'work';
  const details =
    item.pieceCount === 0
      ? [t('trash.piecesKept')]
      : [
          isWork && t('common.pieceCount', { count: item.pieceCount }),
          t('common.characterCount', { count: item.characterCount }),
          item.workTitle !== item.title && item.workTitle,
        ];

  return (
    <View accessible style={styles.summary}>
      {isWork ? (
        <BookCover genre={item.genre} width={THUMBNAIL_WIDTH} />
      ) : (
        <ManuscriptThumbnail width={THUMBNAIL_WIDTH} />
      )}
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {item.excerpt !== '' && item.excerpt !== title && (
          <Text variant="excerpt" color="textSecondary" numberOfLines={1}>
            {item.excerpt}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {[isWork && t('trash.work'), t(`common.genre.${item.genre}`), ...details]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginTop: 12, paddingBottom: 12 },
  summary: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  remainingDays: { flexGrow: 1 },
  restoreButton: { minHeight: MIN_TOUCH_SIZE },
});
