import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';

export function EmptyListMessage({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: 24, paddingVertical: 48 } });
