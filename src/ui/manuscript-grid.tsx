import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme-context';

const MAX_CELL_SIZE = 44;

interface ManuscriptGridProps {
  /** One character a cell. */
  text: string;
  /** The least number of cells. Those after `text` are empty. */
  cellCount: number;
}

/** One decorative row of manuscript paper (원고지). */
export function ManuscriptGrid({ text, cellCount }: ManuscriptGridProps): ReactNode {
  const styles = useStyles();
  const characters = Array.from(text.padEnd(cellCount));
  return (
    <View aria-hidden style={[styles.paper, { maxWidth: characters.length * MAX_CELL_SIZE }]}>
      <View style={styles.row}>
        {characters.map((character, index) => (
          <View key={index} style={[styles.cell, index > 0 && styles.followingCell]}>
            <Text
              variant="literature"
              scale={1.1}
              allowFontScaling={false}
              style={styles.character}
            >
              {character}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    width: '100%',
    paddingVertical: 5,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.accent,
  },
  row: { flexDirection: 'row', borderWidth: 1, borderColor: colors.gridLine },
  cell: { flex: 1, aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  followingCell: { borderLeftWidth: 1, borderColor: colors.gridLine },
  character: { lineHeight: 28 },
}));
