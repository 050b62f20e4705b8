import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useContentPadding } from './use-content-padding';

/** While the on-screen keyboard is open, a tap reaches a row and a drag dismisses the keyboard. */
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

type VirtualListProps<Item> = LegendListProps<Item> & {
  ref?: Ref<LegendListRef>;
  /** The space below the last row, such as for a floating button or an open sheet. */
  bottomSpace?: number;
};

/** A virtualized list with the screen margins. A row re-renders when its item or `extraData` changes. */
export function VirtualList<Item>({ bottomSpace, ...props }: VirtualListProps<Item>): ReactNode {
  const contentPadding = useContentPadding(bottomSpace);
  return (
    <LegendList
      {...KEYBOARD_PROPS}
      recycleItems={false}
      style={styles.list}
      {...props}
      contentContainerStyle={[contentPadding, props.contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
