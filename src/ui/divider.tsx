import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme-context';

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
