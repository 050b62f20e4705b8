import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import type { SlotStart } from '@/domain/literature/literary-text';
import { useLanguage } from '@/providers/use-language';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

interface SkeletonBarProps {
  slotStarts: readonly SlotStart[];
  onSelect: (slotStart: SlotStart) => void;
}

/** The table of contents of the skeleton overlay. */
export function SkeletonBar({ slotStarts, onSelect }: SkeletonBarProps): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.slots}
      >
        {slotStarts.map((slotStart, index) => {
          const { label, shortLabel } = getSkeletonSlot(slotStart.slotKey, language);
          return (
            <Touchable
              key={slotStart.slotKey}
              aria-label={label}
              onPress={() => onSelect(slotStart)}
              style={styles.slot}
            >
              <Text variant="captionStrong" color="accent">
                {index + 1}
              </Text>
              <Text variant="captionStrong">{shortLabel}</Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  slots: { flexGrow: 1, paddingHorizontal: 8 },
  slot: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
}));
