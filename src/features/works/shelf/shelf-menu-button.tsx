import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/icon-button';
import { MenuSheet } from '@/ui/menu-sheet';

export function ShelfMenuButton(): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('works.shelfMenu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          onClose={() => setIsMenuOpen(false)}
          items={[
            { icon: Archive, label: t('backup.title'), onSelect: () => router.navigate('/backup') },
            { icon: Trash, label: t('trash.title'), onSelect: () => router.navigate('/trash') },
          ]}
        />
      )}
    </>
  );
}
