import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '@/ui/card';

interface CardSectionProps extends ViewProps {
  position: 'top' | 'middle' | 'bottom' | 'whole';
}

/** One list row of a card that can span several rows. */
export function CardSection({ position, style, ...props }: CardSectionProps): ReactNode {
  const continuesAbove = position === 'middle' || position === 'bottom';
  const continuesBelow = position === 'middle' || position === 'top';
  return (
    <Card
      style={[
        styles.section,
        continuesAbove && styles.openTop,
        continuesBelow && styles.openBottom,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 0, paddingBottom: 8 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
