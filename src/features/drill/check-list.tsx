import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import type { CheckMessage } from './describe-checks';

export function CheckList({ checks }: { checks: readonly CheckMessage[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {checks.map(({ message, passed }, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.icon}>
            <Icon icon={passed ? Check : X} size={18} color={passed ? 'success' : 'accent'} />
          </View>
          <Text
            aria-label={t(`drill.check.${passed ? 'passedLabel' : 'failedLabel'}`, { message })}
            variant={passed ? 'body' : 'label'}
            style={styles.message}
          >
            {message}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: 'row', gap: 8 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
