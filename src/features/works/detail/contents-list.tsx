import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { getEditorRoute } from '@/providers/routes';
import { useDateFormat } from '@/providers/use-date-format';
import type { WorkDetail } from '@/services/works/load-work-detail';
import type { ContentsEntry } from '@/storage/work-repository';
import { useContentPadding } from '@/ui/use-content-padding';

import { getChapterRoute } from '../work-routes';
import { ContentsHeading } from './contents-heading';
import { ContentsRow } from './contents-row';
import { PieceMenu } from './piece-menu';
import { ReorderSheet } from './reorder-sheet';
import { WorkHeader } from './work-header';

/** Replaces the default fade and scale; a dragged row has a shadow instead. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

interface ContentsListProps {
  work: WorkDetail;
  onOrderChange: (orderedIds: string[]) => void;
}

export function ContentsList({ work, onOrderChange }: ContentsListProps): ReactNode {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { paddingBottom } = useContentPadding();
  // Activates on vertical movement only, which leaves the horizontal back swipe to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-8, 8]));
  const [menuPieceId, setMenuPieceId] = useState<string | null>(null);
  const [reorderPieceId, setReorderPieceId] = useState<string | null>(null);
  const menuPiece = work.pieces.find(({ id }) => id === menuPieceId);
  const reorderIndex = work.pieces.findIndex(({ id }) => id === reorderPieceId);
  const pieceIds = work.pieces.map(({ id }) => id);

  function movePiece(fromIndex: number, toIndex: number): void {
    onOrderChange(reorderItems(pieceIds, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('works.reorder.moved', { position: toIndex + 1, pieceCount: pieceIds.length }),
    );
  }

  function openPiece({ id, status }: ContentsEntry): void {
    router.navigate(status === 'draft' ? getEditorRoute(id) : getChapterRoute(work.id, id));
  }

  return (
    <>
      <ReorderableList
        data={work.pieces}
        keyExtractor={(piece) => piece.id}
        cellAnimations={CELL_ANIMATIONS}
        panGesture={panGesture}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => movePiece(from, to)}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            <WorkHeader work={work} />
            <ContentsHeading work={work} />
          </>
        }
        renderItem={({ item, index }) => (
          <ContentsRow
            piece={item}
            index={index}
            pieceCount={pieceIds.length}
            dateFormat={dateFormat}
            onMove={(toIndex) => movePiece(index, toIndex)}
            onOpen={() => openPiece(item)}
            onOpenMenu={() => setMenuPieceId(item.id)}
            onOpenReorder={() => setReorderPieceId(item.id)}
          />
        )}
      />
      {menuPiece && (
        <PieceMenu
          work={work}
          piece={menuPiece}
          onOpenReorder={() => setReorderPieceId(menuPiece.id)}
          onClose={() => setMenuPieceId(null)}
        />
      )}
      {reorderIndex >= 0 && (
        <ReorderSheet
          pieces={work.pieces}
          index={reorderIndex}
          onMove={(toIndex) => movePiece(reorderIndex, toIndex)}
          onClose={() => setReorderPieceId(null)}
        />
      )}
    </>
  );
}
