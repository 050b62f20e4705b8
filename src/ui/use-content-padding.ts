import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from './theme';

/** Returns the side margins, and a bottom padding that is `bottomSpace` above the home bar. */
export function useContentPadding(
  bottomSpace = 24,
): Record<'paddingLeft' | 'paddingRight' | 'paddingBottom', number> {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN,
    paddingBottom: bottom + bottomSpace,
  };
}
