import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/ui/button';
import { useContentPadding } from '@/ui/use-content-padding';
import { useDoubleTapGuard } from '@/ui/use-double-tap-guard';

interface StepAction {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

interface StepFooterProps {
  primaryAction: StepAction;
  secondaryAction?: StepAction;
  style?: StyleProp<ViewStyle>;
}

/**
 * The buttons below a step. They ignore touches for `DOUBLE_TAP_INTERVAL_MS`, because they
 * replace the previous step's buttons: a double tap on Submit would otherwise press Next.
 */
export function StepFooter({ primaryAction, secondaryAction, style }: StepFooterProps): ReactNode {
  const contentPadding = useContentPadding(12);
  const { isLocked } = useDoubleTapGuard({ startsLocked: true });

  return (
    <View pointerEvents={isLocked ? 'none' : 'auto'} style={[styles.footer, contentPadding, style]}>
      {secondaryAction && (
        <Button variant="secondary" {...secondaryAction} style={styles.secondaryButton} />
      )}
      <Button {...primaryAction} style={styles.primaryButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 12 },
  // The primary button takes the free space of a shared row. After a wrap, each fills its own.
  primaryButton: { flexGrow: 12 },
  secondaryButton: { flexGrow: 1 },
});
