import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { AppProviders } from '@/providers/app-providers';
import { AppearanceProvider } from '@/providers/appearance-provider';
import type { AppServices } from '@/services/app-services';
import { NewerSchemaError } from '@/storage/apply-migrations';

import { RecoveryScreen } from './recovery-screen';

export interface StartupProps {
  /** Called at launch, and again for each Retry after it rejects. */
  createServices: () => Promise<AppServices>;
  deviceLanguageCode: string;
}

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; services: AppServices }
  | { status: 'failed'; error: unknown };

interface StartupGateProps extends StartupProps {
  /** The database opens in the meantime, and nothing renders. */
  isLoadingFonts?: boolean;
  children: ReactNode;
}

/** Renders `children` once the database is open. A failure shows its cause and changes no data. */
export function StartupGate({
  createServices,
  deviceLanguageCode,
  isLoadingFonts = false,
  children,
}: StartupGateProps): ReactNode {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'failed') SplashScreen.hide();
    if (state.status !== 'loading') return;
    createServices().then(
      (services) => setState({ status: 'ready', services }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [createServices, state.status]);

  if (state.status === 'loading' || isLoadingFonts) return null;
  if (state.status === 'ready')
    return <AppProviders services={state.services}>{children}</AppProviders>;
  return (
    <SafeAreaProvider>
      <AppearanceProvider settings={DEFAULT_SETTINGS} deviceLanguageCode={deviceLanguageCode}>
        <RecoveryScreen
          cause={state.error instanceof NewerSchemaError ? 'newerSchema' : 'openFailed'}
          onRetry={() => setState({ status: 'loading' })}
        />
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
