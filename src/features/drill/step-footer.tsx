import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useContentPadding } from '@/ui/use-content-padding';

export const DOUBLE_TAP_WINDOW_MS = 350;

/**
 * The row of buttons below a step. It ignores touches for `DOUBLE_TAP_WINDOW_MS`, because it
 * replaces the previous step's buttons: a double tap on Submit would otherwise press Next.
 */
export function StepFooter({ style, ...props }: ViewProps): ReactNode {
  const contentPadding = useContentPadding(12);
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.footer, contentPadding, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 12 },
});
