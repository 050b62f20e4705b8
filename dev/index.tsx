import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { type AppServices, createAppServices } from '@/services/app-services';

import { attachFakeDisk } from '../test/fakes/fake-disk';
import { createBrowserAdapters } from './browser-adapters';
import { mountControlPanel } from './control-panel';
import { deleteStoredDatabase, openPersistentDriver } from './persistent-driver';
import { loadSampleData } from './sample-data/load-sample-data';
import { createStandInControls } from './stand-in-controls';

const parameters = new URLSearchParams(location.search);
const adapters = createBrowserAdapters();

async function createPreviewServices(): Promise<AppServices> {
  const driver = attachFakeDisk(await openPersistentDriver(), adapters.disk);
  const services = await createAppServices(driver, adapters);
  const sampleName = parameters.get('sample');
  if (sampleName !== null) await loadSampleData(services, sampleName === 'long' ? 'long' : 'usual');
  return services;
}

mountControlPanel(
  createStandInControls(adapters),
  {
    'Load sample data': () => location.assign('/?sample=usual'),
    'Load very long sample data': () => location.assign('/?sample=long'),
    'Reinstall the app': () => void deleteStoredDatabase().then(() => location.assign('/')),
  },
  parameters,
);

registerRootComponent(() => (
  <AppRoot
    createServices={createPreviewServices}
    deviceLanguageCode={adapters.getDeviceLanguageCode()}
  />
));
