import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import LibraryBig from 'lucide-react-native/icons/library-big';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEditorRoute } from '@/providers/routes';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { useTextActions } from '@/providers/use-text-actions';
import { useTrashPiece } from '@/providers/use-trash-piece';
import { loadPieceText } from '@/services/works/load-piece-text';
import type { WorkDetail } from '@/services/works/load-work-detail';
import type { ContentsEntry } from '@/storage/work-repository';
import { MenuSheet } from '@/ui/menu-sheet';

import { getMovePieceRoute } from '../work-routes';

interface PieceMenuProps {
  work: WorkDetail;
  piece: ContentsEntry;
  onOpenReorder: () => void;
  onClose: () => void;
}

export function PieceMenu({ work, piece, onOpenReorder, onClose }: PieceMenuProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { copyText, shareText } = useTextActions();
  const trashPiece = useTrashPiece();
  const textAction = useAction(
    async (deliverText: (text: string) => void) =>
      deliverText(await database.read((connection) => loadPieceText(connection, piece.id))),
    { errorMessage: t('common.loadFailed.title') },
  );
  const isBlankPiece = piece.displayTitle === '';

  return (
    <MenuSheet
      title={piece.displayTitle || t('common.untitled')}
      onClose={onClose}
      items={[
        {
          icon: PenLine,
          label: t('works.piece.edit'),
          onSelect: () => router.navigate(getEditorRoute(piece.id)),
        },
        work.pieces.length > 1 && {
          icon: ArrowUpDown,
          label: t('works.reorder.title'),
          onSelect: onOpenReorder,
        },
        work.genre !== 'poem' && {
          icon: LibraryBig,
          label: t('works.move.title'),
          onSelect: () => router.navigate(getMovePieceRoute(work.id, piece.id)),
        },
        {
          icon: Copy,
          label: t('common.piece.copyText'),
          disabled: isBlankPiece,
          onSelect: () => textAction.run(copyText),
        },
        {
          icon: Share,
          label: t('common.piece.shareText'),
          disabled: isBlankPiece,
          onSelect: () => textAction.run(shareText),
        },
        {
          icon: Trash,
          label: t('works.piece.delete'),
          isDestructive: true,
          onSelect: () => trashPiece(piece.id),
        },
      ]}
    />
  );
}
