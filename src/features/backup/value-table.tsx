import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

export function ValueTable({
  rows,
}: {
  rows: readonly { label: string; value: string }[];
}): ReactNode {
  return (
    <Card variant="inset" style={styles.table}>
      {rows.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 10, marginTop: 4, marginBottom: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
