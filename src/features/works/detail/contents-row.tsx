import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { getSlotKeys } from '@/domain/skeleton';
import { useServices } from '@/providers/services-context';
import type { DateFormat } from '@/providers/use-date-format';
import type { ContentsEntry } from '@/storage/work-repository';
import { Divider } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import type { MenuItem } from '@/ui/menu-sheet';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN, SHADOWS } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import { joinCaptionParts } from '../format-totals';

const HANDLE_DRAG_DELAY_MS = 100;

interface ContentsRowProps {
  piece: ContentsEntry;
  index: number;
  dateFormat: DateFormat;
  /** Offered to screen readers instead of dragging. Empty when the row cannot move. */
  moveItems: MenuItem[];
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function ContentsRow({
  piece,
  index,
  dateFormat,
  moveItems,
  onOpen,
  onOpenMenu,
}: ContentsRowProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const dragRow = useReorderableDrag();
  const isDragged = useIsActive();
  const canMove = moveItems.length > 0;
  const title = piece.displayTitle || t('common.untitled');
  const badge = piece.status === 'draft' ? t('works.draftBadge') : null;
  const details =
    piece.status === 'finished' && piece.finishedAt !== null
      ? joinCaptionParts([
          t('common.characterCount', { count: piece.characterCount }),
          dateFormat.formatDate(piece.finishedAt),
        ])
      : `${piece.filledSlotCount}/${getSlotKeys(piece.genre).length}`;

  function startDrag(): void {
    haptics.playEffect('selection');
    dragRow();
  }

  return (
    <View style={[styles.cell, isDragged && styles.draggedCell]}>
      <View style={styles.row}>
        <Touchable
          aria-label={[`${index + 1}. ${title}`, badge, details].filter(Boolean).join(', ')}
          accessibilityActions={moveItems.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            moveItems.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
          }
          onLongPress={canMove ? startDrag : onOpenMenu}
          onPress={onOpen}
          style={styles.content}
        >
          <Text variant="literature" color="textSecondary" style={styles.number}>
            {index + 1}
          </Text>
          <View style={styles.text}>
            <Text variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {badge !== null && (
                <>
                  <Text variant="captionStrong" color="accent">
                    {badge}
                  </Text>
                  {' · '}
                </>
              )}
              {details}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={t('works.piece.menu', { title })}
          color="textSecondary"
          onPress={onOpenMenu}
        />
        {canMove && (
          <IconButton
            icon={GripVertical}
            label={t('works.piece.reorder', { title })}
            color="textSecondary"
            delayLongPress={HANDLE_DRAG_DELAY_MS}
            onLongPress={startDrag}
            onPress={onOpenMenu}
          />
        )}
      </View>
      <Divider />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { paddingHorizontal: SCREEN_MARGIN },
  draggedCell: { backgroundColor: colors.surface, boxShadow: SHADOWS.raised },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 14 },
  number: { minWidth: 24 },
  text: { flex: 1 },
}));
