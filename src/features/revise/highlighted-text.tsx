import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSplitIndexes, type Hint } from '@/domain/revise/hint';
import { segmentText } from '@/domain/text/segment-text';
import type { Span } from '@/domain/text/span';
import { splitSentences } from '@/domain/text/split-sentences';
import { Text, TextSpan } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';

import { getHighlightStyle } from './get-highlight-style';
import { SplitMarker } from './split-marker';

interface HighlightedTextProps {
  text: string;
  hints: readonly Hint[];
  /** One of `hints`. */
  selectedHint: Hint | null;
  onPressHint: (hint: Hint) => void;
  onPressText: (caretIndex: number) => void;
}

/** Returns the hint that a run shows: the selected phrase, or else the shortest hint. */
function findTopHint(spans: readonly (Span | Hint)[], selectedHint: Hint | null): Hint | undefined {
  const hints = spans.filter((span) => 'rule' in span);
  return (
    hints.find((hint) => hint === selectedHint && hint.category !== 'long') ??
    hints.sort((left, right) => left.end - left.start - (right.end - right.start))[0]
  );
}

export function HighlightedText({
  text,
  hints,
  selectedHint,
  onPressHint,
  onPressText,
}: HighlightedTextProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const splitIndexes = selectedHint ? getSplitIndexes(selectedHint) : [];
  // A press reports no character index, so runs also end at sentences and the caret goes there.
  const runs = segmentText<Span | Hint>(text, [
    ...hints,
    ...splitSentences(text),
    ...splitIndexes.map((end) => ({ start: 0, end })),
  ]);

  return (
    <Text
      variant="manuscript"
      role="none"
      accessibilityHint={t('revise.hint.edit')}
      onPress={() => onPressText(text.length)}
    >
      {runs.map((run) => {
        const hint = findTopHint(run.spans, selectedHint);
        return (
          <Fragment key={run.start}>
            <TextSpan
              role={hint ? 'link' : 'none'}
              onPress={() => (hint ? onPressHint(hint) : onPressText(run.end))}
              style={hint && getHighlightStyle(theme, hint.category, hint === selectedHint)}
            >
              {run.text}
            </TextSpan>
            {splitIndexes.includes(run.end) && <SplitMarker />}
          </Fragment>
        );
      })}
    </Text>
  );
}
