import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuard {
  /** True for `DOUBLE_TAP_INTERVAL_MS` after an action, and after mounting with `startsLocked`. */
  isLocked: boolean;
  /** Runs `action` unless `isLocked`. */
  runAction(action: () => void): void;
}

/** For an action that puts a different target under the finger, which a second tap would hit. */
export function useDoubleTapGuard({ startsLocked = false } = {}): DoubleTapGuard {
  const [isLocked, setIsLocked] = useState(startsLocked);

  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  function runAction(action: () => void): void {
    if (isLocked) return;
    setIsLocked(true);
    action();
  }

  return { isLocked, runAction };
}
