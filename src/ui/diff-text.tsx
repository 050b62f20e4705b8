import type { ReactNode } from 'react';

import { Text, TextSpan } from './text';
import { createThemedStyles } from './theme-context';

/** A run of text in the shape that the `diff` package returns. */
interface DiffPart {
  value: string;
  added: boolean;
  removed: boolean;
}

/** Manuscript text with removed runs struck out and added runs highlighted. */
export function DiffText({
  parts,
  label,
}: {
  parts: readonly DiffPart[];
  label: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="manuscript" aria-label={label}>
      {parts.map(({ value, added, removed }, index) => (
        <TextSpan key={index} style={[added && styles.added, removed && styles.removed]}>
          {value}
        </TextSpan>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  added: { color: colors.success, backgroundColor: colors.successMuted },
  removed: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
