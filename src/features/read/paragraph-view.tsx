import type { ReactNode } from 'react';
import { Platform, type TextStyle, View } from 'react-native';

import type { Genre } from '@/domain/genre';
import type { LiteraryText } from '@/domain/literature/literary-text';
import {
  isAnnotation,
  type ReaderParagraph,
  segmentParagraph,
  type TextMark,
} from '@/domain/literature/reader-paragraphs';
import { Text, TextSpan } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';

import { SlotMarker } from './slot-marker';

const PARAGRAPH_GAP = 16;
/** A verse that wraps is set tighter than two verses, so that the poet's line breaks stay visible. */
const VERSE_LINE_HEIGHT = 28;
const VERSE_GAP = 10;
const STANZA_GAP = 38;

function getSpacing(genre: Genre, paragraph: ReaderParagraph, textScale: number): TextStyle {
  if (genre !== 'poem') return { marginBottom: Math.round(PARAGRAPH_GAP * textScale) };
  return {
    lineHeight: Math.round(VERSE_LINE_HEIGHT * textScale),
    marginBottom: Math.round((paragraph.isBeforeBlankLine ? STANZA_GAP : VERSE_GAP) * textScale),
  };
}

export interface ParagraphAppearance {
  textScale: number;
  selectedMark: TextMark | null;
  isSkeletonVisible: boolean;
}

interface ParagraphViewProps {
  text: LiteraryText;
  paragraph: ReaderParagraph;
  appearance: ParagraphAppearance;
  onSelectMark: (mark: TextMark) => void;
}

export function ParagraphView({
  text,
  paragraph,
  appearance: { textScale, selectedMark, isSkeletonVisible },
  onSelectMark,
}: ParagraphViewProps): ReactNode {
  const styles = useStyles();
  // Android draws every underline solid and in the text color, so a gloss has none there.
  const glossStyle = Platform.OS === 'android' ? styles.tintedGloss : styles.dottedGloss;
  return (
    <View>
      {isSkeletonVisible && paragraph.slotKey && (
        <SlotMarker genre={text.genre} slotKey={paragraph.slotKey} />
      )}
      <Text
        variant="literature"
        scale={textScale}
        style={getSpacing(text.genre, paragraph, textScale)}
      >
        {segmentParagraph(text, paragraph).map(({ text: runText, mark }, index) =>
          mark ? (
            <TextSpan
              key={index}
              role="link"
              onPress={() => onSelectMark(mark)}
              style={[
                isAnnotation(mark) ? styles.annotation : glossStyle,
                mark === selectedMark && styles.selectedMark,
              ]}
            >
              {runText}
            </TextSpan>
          ) : (
            runText
          ),
        )}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  annotation: {
    backgroundColor: colors.accentMuted,
    textDecorationLine: 'underline',
    textDecorationColor: colors.accent,
  },
  tintedGloss: { backgroundColor: colors.surfaceMuted },
  dottedGloss: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.textSecondary,
  },
  selectedMark: { color: colors.accent },
}));
