import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme-context';
import { Touchable } from './touchable';

interface ExpandButtonProps {
  label: string;
  isExpanded?: boolean;
  onPress: () => void;
}

/** Shows or hides the collapsed rows of a list. */
export function ExpandButton({ label, isExpanded = false, onPress }: ExpandButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.button}>
      <View style={styles.rule} />
      <Icon icon={isExpanded ? ChevronsDownUp : ChevronsUpDown} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.rule} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  label: { flexShrink: 1, marginRight: 4 },
}));
