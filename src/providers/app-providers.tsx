import type { ReactNode } from 'react';

import type { AppServices } from '@/services/app-services';

import { AppearanceProvider } from './appearance-provider';
import { QueryProvider } from './query-provider';
import { ServicesContext, useServices } from './services-context';
import { useSettings } from './use-settings';

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <StoredAppearanceProvider>{children}</StoredAppearanceProvider>
      </QueryProvider>
    </ServicesContext>
  );
}

function StoredAppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { getDeviceLanguageCode } = useServices();
  const settings = useSettings();
  return (
    <AppearanceProvider settings={settings} deviceLanguageCode={getDeviceLanguageCode()}>
      {children}
    </AppearanceProvider>
  );
}
