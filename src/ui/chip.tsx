import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { type ColorName, RADII } from './theme';
import { useTheme } from './theme-context';
import { Touchable } from './touchable';

export interface ChipColors {
  background: ColorName;
  text: ColorName;
  border?: ColorName;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  colors?: ChipColors;
  selectedColors?: ChipColors;
}

const DEFAULT_COLORS: ChipColors = { background: 'surfaceMuted', text: 'textSecondary' };
const DEFAULT_SELECTED_COLORS: ChipColors = { background: 'textPrimary', text: 'background' };

/** A filter toggle. */
export function Chip({
  label,
  isSelected,
  onPress,
  colors = DEFAULT_COLORS,
  selectedColors = DEFAULT_SELECTED_COLORS,
}: ChipProps): ReactNode {
  const palette = useTheme().colors;
  const { background, text, border = background } = isSelected ? selectedColors : colors;
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.chip,
          { backgroundColor: palette[background], borderColor: palette[border] },
        ]}
      >
        <Text variant="captionStrong" color={text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
