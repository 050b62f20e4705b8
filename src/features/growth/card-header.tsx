import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

interface CardHeaderProps {
  title: string;
  icon?: LucideIcon;
  /** Shown at the trailing edge, or below a title that leaves no room. */
  children: ReactNode;
}

export function CardHeader({ title, icon, children }: CardHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {icon && <Icon icon={icon} size={20} color="accent" />}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  titleRow: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
