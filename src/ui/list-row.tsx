import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Shown at the trailing edge, such as a value or a chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  isDestructive = false,
  accessory,
  style,
  ...props
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'accent' : 'textPrimary';
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {icon && <Icon icon={icon} size={20} color={color} />}
      <View style={styles.text}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 52, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
});
