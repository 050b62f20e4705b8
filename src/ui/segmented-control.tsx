import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { RADII } from './theme';
import { createThemedStyles } from './theme-context';
import { Touchable } from './touchable';

interface SegmentedControlProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selectedSegment]}
        >
          <Text
            variant="captionStrong"
            color={option === value ? 'background' : 'textSecondary'}
            align="center"
          >
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.button,
    borderWidth: 4,
    borderColor: colors.surfaceMuted,
  },
  selectedSegment: { backgroundColor: colors.textPrimary },
}));
