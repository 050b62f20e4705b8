import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { Sheet } from './sheet';
import { Text } from './text';

interface MenuItem extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDestructive' | 'disabled'
> {
  onSelect: () => void;
}

interface MenuSheetProps {
  title?: string;
  /** Shown between the title and the items. */
  message?: string;
  /** A `false` entry is skipped. */
  items: readonly (MenuItem | false)[];
  onClose: () => void;
}

/** A sheet of actions. Selecting one calls `onClose` and then its `onSelect`. */
export function MenuSheet({ title, message, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
      )}
      {items
        .filter((item) => item !== false)
        .map(({ onSelect, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: 8 } });
