import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { COVER_COLORS, THEMES } from '@/ui/theme';

import { splitVerticalTitle, WORD_GAP_RATIO } from './split-vertical-title';

const CELL_HEIGHT = 20.5;

interface CoverLabelProps {
  title: string;
  /** Points per unit of the cover's view box. */
  scale: number;
}

/** The title label of a cover: a vertical strip, or a horizontal plate for a long or Latin title. */
export function CoverLabel({ title, scale }: CoverLabelProps): ReactNode {
  const words = splitVerticalTitle(title);
  const width = (words ? 35 : 117) * scale;
  return (
    <View style={[styles.label, { top: 14 * scale, left: 14 * scale, width, padding: 3 * scale }]}>
      <View
        style={[styles.frame, { minHeight: (words ? 81 : 44) * scale, paddingVertical: 6 * scale }]}
      >
        {words ? (
          <VerticalTitle words={words} scale={scale} />
        ) : (
          <Text
            variant="heading"
            scale={0.78 * scale}
            align="center"
            allowFontScaling={false}
            numberOfLines={7}
            style={[styles.title, { paddingHorizontal: 6 * scale }]}
          >
            {title}
          </Text>
        )}
      </View>
    </View>
  );
}

function VerticalTitle({ words, scale }: { words: string[]; scale: number }): ReactNode {
  const lineHeight = CELL_HEIGHT * scale;
  return (
    <View style={{ gap: lineHeight * WORD_GAP_RATIO }}>
      {words.map((word, index) => (
        <Text
          key={index}
          variant="heading"
          align="center"
          allowFontScaling={false}
          style={[styles.title, { fontSize: 17 * scale, lineHeight }]}
        >
          {Array.from(word).join('\n')}
        </Text>
      ))}
    </View>
  );
}

// The label is light in both color schemes.
const styles = StyleSheet.create({
  label: { position: 'absolute', backgroundColor: COVER_COLORS.label },
  frame: { justifyContent: 'center', borderWidth: 1, borderColor: THEMES.light.colors.border },
  title: { color: THEMES.light.colors.textPrimary },
});
