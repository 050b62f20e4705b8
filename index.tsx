import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app-root';
import { createServiceLoader } from '@/platform/native/create-service-loader';
import { createNativeAdapters } from '@/platform/native/native-adapters';
import { createAppServices } from '@/services/app-services';

import { getBundledLiterature } from './content/literature/bundled-literature';

// `RootLayout` hides the splash screen after its first layout, and `StartupGate` after a failure.
void preventAutoHideAsync();

const adapters = createNativeAdapters(getBundledLiterature());
const createNativeServices = createServiceLoader((driver) => createAppServices(driver, adapters));

registerRootComponent(() => (
  <AppRoot
    createServices={createNativeServices}
    deviceLanguageCode={adapters.getDeviceLanguageCode()}
  />
));
