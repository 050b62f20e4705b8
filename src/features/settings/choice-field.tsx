import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type SegmentedControlProps } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

/** A `SegmentedControl` under its visible label. */
export function ChoiceField<Option extends string | number>(
  props: SegmentedControlProps<Option>,
): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8, paddingVertical: 8 } });
