import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';
import { THEMES } from './theme';
import { useTheme } from './theme-context';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch inside it takes no input of its own. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const accessory = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        thumbColor={THEMES.light.colors.surface}
        trackColor={{ false: colors.border, true: colors.accent }}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessory={accessory}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
