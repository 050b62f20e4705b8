import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Work } from '@/domain/works/work';
import { IconButton } from '@/ui/icon-button';
import { MenuSheet } from '@/ui/menu-sheet';

import { getImportRoute } from '../work-routes';
import { DeleteWorkSheet } from './delete-work-sheet';
import { RenameDialog } from './rename-dialog';

export function WorkMenuButton({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpenOverlay('menu')} />
      {openOverlay === 'menu' && (
        <MenuSheet
          title={work.title}
          onClose={closeOverlay}
          items={[
            work.genre !== 'poem' && {
              icon: FileInput,
              label: t('works.importPiece'),
              onSelect: () => router.navigate(getImportRoute(work.id)),
            },
            {
              icon: TextCursorInput,
              label: t('works.rename.action'),
              onSelect: () => setOpenOverlay('rename'),
            },
            {
              icon: Trash,
              label: t('works.delete.action'),
              isDestructive: true,
              onSelect: () => setOpenOverlay('delete'),
            },
          ]}
        />
      )}
      {openOverlay === 'rename' && <RenameDialog work={work} onClose={closeOverlay} />}
      {openOverlay === 'delete' && <DeleteWorkSheet workId={work.id} onClose={closeOverlay} />}
    </>
  );
}
