import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './theme';
import { createThemedStyles } from './theme-context';
import { useBackHandler } from './use-back-handler';
import { useDoubleTapGuard } from './use-double-tap-guard';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Draws overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </SetOverlayCountContext>
  );
}

interface OverlayProps {
  onClose: () => void;
  /** Rendered outside the route tree, so they cannot use route hooks such as `useDatabaseQuery`. */
  children: ReactNode;
}

/**
 * A modal layer with a backdrop. It is not a native modal, because iOS cannot present a share
 * sheet or a second modal while one is being dismissed.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const setOverlayCount = use(SetOverlayCountContext);
  // The portal host renders an array, so each overlay needs its own key.
  const overlayId = useId();
  // The second tap of a double tap would close the overlay, or press one of its buttons.
  const { isLocked } = useDoubleTapGuard({ startsLocked: true });
  useBackHandler(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <View key={overlayId} aria-modal onAccessibilityEscape={onClose} style={styles.layer}>
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={styles.backdrop}
          />
        </Animated.View>
        {children}
        {isLocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
