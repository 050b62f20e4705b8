import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ManuscriptGrid } from './manuscript-grid';
import { Text } from './text';
import { useContentPadding } from './use-content-padding';

interface EmptyStateProps {
  /** Up to six characters for the manuscript grid. */
  gridText: string;
  title: string;
  description?: string;
  /** Scrolls with the state, above it. */
  header?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

/** Fills the rest of a screen with a message and what to do next. */
export function EmptyState({
  gridText,
  title,
  description,
  header,
  children,
}: EmptyStateProps): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {header}
      <View style={styles.message}>
        <View style={styles.grid}>
          <ManuscriptGrid text={gridText} cellCount={6} />
        </View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text color="textSecondary" align="center" style={styles.description}>
            {description}
          </Text>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingTop: 24 },
  grid: { width: 222, marginBottom: 20 },
  description: { maxWidth: 300 },
  actions: { minWidth: 200, maxWidth: '100%', gap: 8, marginTop: 16 },
});
