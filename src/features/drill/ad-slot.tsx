import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-context';
import { useSettings } from '@/providers/use-settings';
import { createThemedStyles } from '@/ui/theme-context';

import { useIsOnline } from './use-is-online';

const LOAD_TIMEOUT_MS = 5000;

/** Starts the ad SDK and shows a banner. It has no height unless a banner has loaded. */
export function AdSlot(): ReactNode {
  const { adStartup } = useServices();
  const { adFree } = useSettings();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isReady = useStore(adStartup.store, (state) => state.isReady);
  const isEnabled = isFocused && isOnline && !adFree;

  useEffect(() => {
    if (isEnabled) void adStartup.startAds();
  }, [isEnabled, adStartup]);

  return isEnabled && isReady ? <TimedBanner /> : null;
}

function TimedBanner(): ReactNode {
  const { Banner } = useServices().ads;
  const styles = useStyles();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'failed') return null;
  return (
    <View testID="ad-slot" style={status === 'loaded' && styles.loadedSlot}>
      <Banner onLoad={() => setStatus('loaded')} onError={() => setStatus('failed')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  loadedSlot: { alignItems: 'center', paddingVertical: 6, backgroundColor: colors.surfaceMuted },
}));
