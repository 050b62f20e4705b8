import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import type { Genre } from '@/domain/genre';
import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import { useLanguage } from '@/providers/use-language';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';

/** Labels the start of a skeleton slot with the guide that the Editor shows for it. */
export function SlotMarker({ genre, slotKey }: { genre: Genre; slotKey: SlotKey }): ReactNode {
  const styles = useStyles();
  const { label, guide } = getSkeletonSlot(slotKey, useLanguage());
  return (
    <View style={styles.marker}>
      <Text role="heading" variant="captionStrong" color="accent">
        {`${getSlotKeys(genre).indexOf(slotKey) + 1}. ${label}`}
      </Text>
      <Text variant="caption" color="textSecondary">
        {guide}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    gap: 2,
    marginVertical: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderLeftWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
