import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';

interface BookHeadingProps {
  /** The small line above the title. */
  overline: string;
  title: string;
  variant: 'display' | 'title';
}

export function BookHeading({ overline, title, variant }: BookHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text variant="excerpt" color="textSecondary" align="center" numberOfLines={1}>
        {overline}
      </Text>
      <Text role="heading" variant={variant} align="center">
        {title}
      </Text>
      {variant === 'display' && <View style={styles.rule} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: 4, paddingTop: 24, paddingBottom: 32 },
  rule: {
    alignSelf: 'center',
    width: 28,
    height: 1,
    marginTop: 20,
    backgroundColor: colors.accent,
  },
}));
