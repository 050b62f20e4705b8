import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countRemainingDays, type TrashItem } from '@/domain/trash';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { restorePiece, restoreWork } from '@/services/trash/restore-from-trash';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { useShowToast } from '@/ui/toast';

export function TrashListItem({
  item,
  onDelete,
}: {
  item: TrashItem;
  onDelete: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const styles = useStyles();
  const title = item.title || t('common.untitled');
  const restoreAction = useAction(async () => {
    await (item.kind === 'work' ? restoreWork(services, item.id) : restorePiece(services, item.id));
    showToast({ message: t('trash.restored', { title }) });
  });
  const details = [
    ...(item.kind === 'work' ? [t('trash.work')] : []),
    t(`common.genre.${item.genre}`),
    t('common.characterCount', { count: item.characterCount }),
    t('trash.remainingDays', {
      count: countRemainingDays(item.deletedAt, services.clock.getNow()),
    }),
  ];

  return (
    <View style={styles.item}>
      <Text variant="heading" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {details.join(' · ')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('trash.deleteNow')}
          aria-label={t('trash.deleteItem', { title })}
          onPress={onDelete}
        />
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('trash.restore')}
          aria-label={t('trash.restoreItem', { title })}
          onPress={() => restoreAction.run()}
          style={styles.restoreButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    gap: 2,
    paddingTop: 16,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
    marginTop: 6,
  },
  restoreButton: { minHeight: MIN_TOUCH_SIZE },
}));
