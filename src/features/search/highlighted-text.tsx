import type { ComponentProps, ReactNode } from 'react';

import { findMatches } from '@/domain/search/find-matches';
import { segmentText } from '@/domain/text/segment-text';
import { Text, TextSpan } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';

interface HighlightedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  searchTerm: string;
}

export function HighlightedText({ text, searchTerm, ...props }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...props}>
      {segmentText(text, findMatches(text, searchTerm)).map((run) => (
        <TextSpan key={run.start} style={run.spans.length > 0 && styles.match}>
          {run.text}
        </TextSpan>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.accent, backgroundColor: colors.accentMuted },
}));
