import { router, useNavigation } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatPieceText } from '@/domain/drafts/piece-text';
import { getPieceRoute } from '@/providers/routes';
import { useTextActions } from '@/providers/use-text-actions';
import { useTrashPiece } from '@/providers/use-trash-piece';
import type { PieceSession } from '@/services/pieces/piece-session';
import { MenuSheet } from '@/ui/menu-sheet';
import { navigateBack } from '@/ui/navigate-back';

export function EditorMenu({
  session,
  onClose,
}: {
  session: PieceSession;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();
  const navigation = useNavigation();
  const trashPiece = useTrashPiece(() => {
    // During a slow write the writer may have left already.
    if (navigation.isFocused()) navigateBack();
  });
  const pieceId = session.piece.id;
  const text = useStore(session.store, ({ content }) => formatPieceText(content));

  return (
    <MenuSheet
      onClose={onClose}
      items={[
        {
          icon: Copy,
          label: t('common.piece.copyText'),
          disabled: text === '',
          onSelect: () => copyText(text),
        },
        {
          icon: Share,
          label: t('common.piece.shareText'),
          disabled: text === '',
          onSelect: () => shareText(text),
        },
        {
          icon: History,
          label: t('common.piece.history'),
          onSelect: () => router.navigate(getPieceRoute(pieceId, 'history')),
        },
        {
          icon: Trash,
          label: t('editor.deletePiece'),
          isDestructive: true,
          onSelect: () => trashPiece(pieceId),
        },
      ]}
    />
  );
}
