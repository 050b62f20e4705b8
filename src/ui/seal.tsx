import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme-context';

interface SealProps {
  /** Two or three Hangul syllables, set vertically. */
  text: string;
  size?: number;
}

/** A decorative vermilion seal. */
export function Seal({ text, size = 56 }: SealProps): ReactNode {
  const styles = useStyles();
  const characters = Array.from(text);
  const lineHeight = (size * 0.76) / characters.length;
  return (
    <View
      aria-hidden
      style={[
        styles.seal,
        { width: size, height: size, borderRadius: size * 0.17, padding: size * 0.06 },
      ]}
    >
      <View style={[styles.frame, { borderRadius: size * 0.12 }]}>
        {characters.map((character, index) => (
          <Text
            key={index}
            variant="heading"
            color="onAccent"
            allowFontScaling={false}
            style={{ fontSize: lineHeight * 0.86, lineHeight }}
          >
            {character}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  seal: { backgroundColor: colors.accent, transform: [{ rotate: '-5deg' }] },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.onAccent,
  },
}));
