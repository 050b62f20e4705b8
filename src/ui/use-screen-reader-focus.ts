import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

/** Longer than the opening animation, because a screen reader skips a view that is off screen. */
const FOCUS_DELAY_MS = 400;

export const MoveScreenReaderFocusContext = createContext<(view: HostInstance) => void>(
  () => undefined,
);

/** Returns a ref whose view receives the screen reader's focus after it mounts. */
export function useScreenReaderFocus<Instance extends HostInstance>(): RefObject<Instance | null> {
  const moveFocus = use(MoveScreenReaderFocusContext);
  const viewRef = useRef<Instance>(null);

  useEffect(() => {
    const timer = setTimeout(() => viewRef.current && moveFocus(viewRef.current), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [moveFocus]);

  return viewRef;
}
