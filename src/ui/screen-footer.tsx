import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme-context';
import { useContentPadding } from './use-content-padding';

/** Holds a screen's main actions below its scrolling content, clear of the home bar. */
export function ScreenFooter({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding(12);
  return <View style={[styles.footer, contentPadding, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { gap: 8, paddingTop: 10, borderTopWidth: 1, borderColor: colors.border },
}));
