import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WorkCover } from './work-cover';

const MIN_TEXT_WIDTH = 120;

interface CoverWithTextProps extends ComponentProps<typeof WorkCover> {
  children: ReactNode;
}

/** Sets `children` beside a cover, or below it when large system text needs the full width. */
export function CoverWithText({ children, ...coverProps }: CoverWithTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <WorkCover {...coverProps} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 8 },
  text: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 2 },
});
