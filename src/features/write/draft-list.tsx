import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '@/providers/use-date-format';
import { useTrashPiece } from '@/providers/use-trash-piece';
import type { DraftListEntry } from '@/storage/piece-repository';
import { MenuSheet } from '@/ui/menu-sheet';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

import { DraftListItem } from './draft-list-item';

const FLOATING_BUTTON_SPACE = 84;

export function DraftList({
  drafts,
  header,
}: {
  drafts: DraftListEntry[];
  header: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const trashPiece = useTrashPiece();
  const [menuDraft, setMenuDraft] = useState<DraftListEntry | null>(null);

  return (
    <>
      <VirtualList
        data={drafts}
        extraData={dateFormat}
        keyExtractor={(draft) => draft.id}
        estimatedItemSize={108}
        bottomSpace={FLOATING_BUTTON_SPACE}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <Text role="heading" variant="captionStrong" color="textSecondary">
              {t('write.draftCount', { draftCount: drafts.length })}
            </Text>
          </View>
        }
        renderItem={({ item }) => (
          <DraftListItem
            draft={item}
            editedTime={dateFormat.formatElapsedTime(item.updatedAt)}
            onOpenMenu={() => setMenuDraft(item)}
          />
        )}
      />
      {menuDraft && (
        <MenuSheet
          title={menuDraft.displayTitle || t('common.untitled')}
          items={[
            {
              icon: Trash,
              label: t('write.deleteDraft'),
              isDestructive: true,
              onSelect: () => trashPiece(menuDraft.id),
            },
          ]}
          onClose={() => setMenuDraft(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 26, paddingBottom: 2 } });
