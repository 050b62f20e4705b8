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
import { Text } from '@/ui/text';
import { SCREEN_MARGIN, SHADOWS } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import { useCaptionFormat } from '../use-caption-format';
import { listPieceMoves } from './list-piece-moves';

const HANDLE_DRAG_DELAY_MS = 100;

interface ContentsRowProps {
  piece: ContentsEntry;
  index: number;
  pieceCount: number;
  dateFormat: DateFormat;
  onMove: (toIndex: number) => void;
  onOpen: () => void;
  onOpenMenu: () => void;
  onOpenReorder: () => void;
}

export function ContentsRow({
  piece,
  index,
  pieceCount,
  dateFormat,
  onMove,
  onOpen,
  onOpenMenu,
  onOpenReorder,
}: ContentsRowProps): ReactNode {
  const { t } = useTranslation();
  const { joinParts } = useCaptionFormat();
  const { haptics } = useServices();
  const styles = useStyles();
  const dragRow = useReorderableDrag();
  const isDragged = useIsActive();
  const moves = listPieceMoves(index, pieceCount).filter(({ toIndex }) => toIndex !== index);
  const canMove = moves.length > 0;
  const title = piece.displayTitle || t('common.untitled');
  const badge = piece.status === 'draft' ? t('works.draftBadge') : null;
  const details =
    piece.status === 'finished' && piece.finishedAt !== null
      ? joinParts([
          t('common.characterCount', { count: piece.characterCount }),
          dateFormat.formatDate(piece.finishedAt),
        ])
      : `${piece.filledSlotCount}/${getSlotKeys(piece.genre).length}`;

  function startDrag(): void {
    haptics.playEffect('selection');
    dragRow();
  }

  function applyMove(moveName: string): void {
    const move = moves.find(({ name }) => name === moveName);
    if (move) onMove(move.toIndex);
  }

  return (
    <View style={[styles.cell, isDragged && styles.draggedCell]}>
      <View style={styles.row}>
        <Touchable
          aria-label={[`${index + 1}. ${title}`, badge, details].filter(Boolean).join(', ')}
          accessibilityActions={moves.map(({ name }) => ({
            name,
            label: t(`works.reorder.action.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) => applyMove(nativeEvent.actionName)}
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
            onPress={onOpenReorder}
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
