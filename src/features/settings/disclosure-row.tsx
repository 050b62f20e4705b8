import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';

interface DisclosureRowProps extends Omit<ListRowProps, 'accessory'> {
  value?: string;
}

/** A row that opens a screen or a sheet. */
export function DisclosureRow({ value, ...props }: DisclosureRowProps): ReactNode {
  const accessory = (
    <View style={styles.accessory}>
      {value !== undefined && (
        <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {value}
        </Text>
      )}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </View>
  );
  return <ListRow accessory={accessory} {...props} />;
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
