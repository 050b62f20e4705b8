import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './text';
import { RADII } from './theme';
import { createThemedStyles } from './theme-context';
import { Touchable } from './touchable';

const SEGMENT_INSET = 4;
/** Fits two digits, so that the segments of a grid of numbers have equal widths. */
const MIN_LABEL_WIDTH = 20;

export interface SegmentedControlProps<Option extends string | number> {
  label: string;
  options: readonly Option[];
  value: Option;
  /** The most segments in a row. Large text wraps sooner. */
  columnCount?: number;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  value,
  columnCount,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Option>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Rounded down, so that a rounding error cannot wrap the last segment of a row.
  const minWidth = `${Math.floor(99 / (columnCount ?? options.length))}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.target, { minWidth }]}
        >
          <View style={[styles.segment, option === value && styles.selectedSegment]}>
            <Text
              variant="captionStrong"
              scale={1.08}
              color={option === value ? 'background' : 'textSecondary'}
              align="center"
              style={{ minWidth: MIN_LABEL_WIDTH * fontScale }}
            >
              {getOptionLabel(option)}
            </Text>
          </View>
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
  target: { flexGrow: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADII.button - SEGMENT_INSET,
    backgroundColor: colors.surfaceMuted,
  },
  selectedSegment: { backgroundColor: colors.textPrimary },
}));
