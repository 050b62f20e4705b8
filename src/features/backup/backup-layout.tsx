import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { useContentPadding } from '@/ui/use-content-padding';

import { TransferIllustration } from './transfer-illustration';

interface BackupLayoutProps {
  title: string;
  heading: string;
  introduction: string;
  children: ReactNode;
}

export function BackupLayout({
  title,
  heading,
  introduction,
  children,
}: BackupLayoutProps): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
        <TransferIllustration />
        <View style={styles.introduction}>
          <Text role="heading" variant="title" align="center">
            {heading}
          </Text>
          <Text color="textSecondary" align="center">
            {introduction}
          </Text>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 4 },
  introduction: { gap: 4, paddingTop: 4, paddingBottom: 8 },
});
