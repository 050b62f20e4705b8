import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSlotKeys } from '@/domain/skeleton';
import { getEditorRoute } from '@/providers/routes';
import type { DraftListEntry } from '@/storage/piece-repository';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE, RADII } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

interface DraftListItemProps {
  draft: DraftListEntry;
  editedTime: string;
  onOpenMenu: () => void;
}

export function DraftListItem({ draft, editedTime, onOpenMenu }: DraftListItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = draft.displayTitle || t('common.untitled');
  const slotKeys = getSlotKeys(draft.genre);
  const details = [t(`common.genre.${draft.genre}`), draft.workTitle].filter(Boolean).join(' · ');
  const progressLabel = t('write.slotProgress', {
    filledCount: draft.filledSlotCount,
    slotCount: slotKeys.length,
  });

  return (
    <View style={styles.item}>
      <Touchable
        aria-label={[title, details, progressLabel, editedTime].join(', ')}
        onLongPress={onOpenMenu}
        onPress={() => router.navigate(getEditorRoute(draft.id))}
        style={styles.content}
      >
        <View style={styles.row}>
          <Text variant="heading" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {editedTime}
          </Text>
        </View>
        {draft.excerpt !== '' && draft.excerpt !== title && (
          <Text variant="excerpt" color="textSecondary" numberOfLines={1}>
            {draft.excerpt}
          </Text>
        )}
        <View style={[styles.row, styles.progressRow]}>
          <View style={styles.segments}>
            {slotKeys.map((slotKey, index) => (
              <View
                key={slotKey}
                style={[styles.segment, index < draft.filledSlotCount && styles.filledSegment]}
              />
            ))}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {`${draft.filledSlotCount}/${slotKeys.length} · ${details}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('write.draftMenu', { title })}
        color="textSecondary"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { borderBottomWidth: 1, borderColor: colors.border },
  content: { paddingVertical: 15 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  progressRow: { marginTop: 6, marginRight: 40 },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { width: 16, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.accent },
  menuButton: { position: 'absolute', right: 0, bottom: 2, alignItems: 'flex-end' },
}));
