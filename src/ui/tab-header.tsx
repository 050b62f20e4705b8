import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN } from './theme';

interface TabHeaderProps {
  title: string;
  /** The trailing actions. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
  },
  title: { flex: 1 },
});
