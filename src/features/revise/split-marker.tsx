import type { ReactNode } from 'react';

import { TextSpan } from '@/ui/text';
import { FONTS } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

const SPLIT_MARKER = '\u00A0/\u00A0';

/** Marks a split point inside a `Text`. */
export function SplitMarker(): ReactNode {
  const styles = useStyles();
  return <TextSpan style={styles.splitMarker}>{SPLIT_MARKER}</TextSpan>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  splitMarker: {
    fontFamily: FONTS.serifBold,
    color: colors.background,
    backgroundColor: colors.long,
  },
}));
