import type { AppLifecycle } from '@/platform/app-lifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setActive(isActive: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(isActive: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive: (isActive) => listeners.forEach((listener) => listener(isActive)),
  };
}
