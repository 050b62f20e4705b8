import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from './theme';
import { createThemedStyles } from './theme-context';

/** A notice that every `Screen` shows above its content. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** The root of a screen. Scrolling content adds the bottom inset with `useContentPadding`. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const notice = use(ScreenNoticeContext);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.content}>
        {notice}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
