import { AppState } from 'react-native';

import type { AppLifecycle } from '../app-lifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
