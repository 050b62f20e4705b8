import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STACK_HEADER_HEIGHT } from './stack-header';
import { Text } from './text';
import { MAX_BAR_FONT_SCALE, MOTION_DURATION_MS, RADII, SCREEN_MARGIN, SHADOWS } from './theme';
import { createThemedStyles } from './theme-context';
import { Touchable } from './touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar with a floating button, and the actions at the bottom of a screen or sheet. */
const BOTTOM_OFFSET = 140;
/** Clears a bar on top of the keyboard. */
const KEYBOARD_OFFSET = 76;

export interface Toast {
  message: string;
  /** Uses the muted success colors, for news that the user did not ask for. */
  isQuiet?: boolean;
  /** `top` is below the header, which leaves an open sheet uncovered. */
  placement?: 'top' | 'bottom';
  action?: { label: string; onPress: () => void };
}

const SetToastContext = createContext<Dispatch<SetStateAction<Toast | null>>>(() => undefined);
const VisibleToastContext = createContext<Toast | null>(null);

/** Returns a function that shows a brief message. A toast outlives its screen and replaces the last. */
export function useShowToast(): (toast: Toast) => void {
  return use(SetToastContext);
}

/** Returns a function that hides `toast` if it is still the visible one. */
export function useHideToast(): (toast: Toast) => void {
  const setToast = use(SetToastContext);
  return (toast) => setToast((visibleToast) => (visibleToast === toast ? null : visibleToast));
}

/** For a caller that yields to other toasts. It re-renders whenever the visible toast changes. */
export function useVisibleToast(): Toast | null {
  return use(VisibleToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </SetToastContext>
  );
}

function ToastView({
  toast: { message, isQuiet = false, placement = 'bottom', action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const textColor = isQuiet ? 'textPrimary' : 'background';
  const position =
    placement === 'top' ? { top: top + STACK_HEADER_HEIGHT } : { bottom: bottom + BOTTOM_OFFSET };

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      enabled={placement === 'bottom'}
      offset={{ opened: bottom + BOTTOM_OFFSET - KEYBOARD_OFFSET }}
      style={[styles.layer, position]}
    >
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[styles.toast, isQuiet && styles.quietToast]}
      >
        <Touchable role="alert" onPress={onDismiss} style={styles.message}>
          <Text color={textColor} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {message}
          </Text>
        </Touchable>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text
              variant="label"
              color={textColor}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 440,
    borderRadius: RADII.button,
    backgroundColor: colors.textPrimary,
    boxShadow: SHADOWS.raised,
  },
  quietToast: { backgroundColor: colors.successMuted },
  message: { flex: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 13 },
  action: { justifyContent: 'center', maxWidth: '45%', paddingRight: 16, paddingLeft: 4 },
  actionLabel: { textDecorationLine: 'underline' },
}));
