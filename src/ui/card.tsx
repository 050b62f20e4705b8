import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from './theme';
import { createThemedStyles } from './theme-context';

interface CardProps extends ViewProps {
  /** `outlined` sits on a screen; `inset` sits on a sheet or inside another card. */
  variant?: 'outlined' | 'inset';
}

export function Card({ variant = 'outlined', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 16, borderRadius: RADII.card },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  inset: { backgroundColor: colors.background },
}));
