import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BannerProps } from '@/platform/ads';
import { Text } from '@/ui/text';

import type { FakeAds } from './fake-ads';

const SLOW_BANNER_MS = 8000;

/** Like the real banner, it has no size until it loads. */
export function FakeBanner({
  bannerState,
  onLoad,
  onError,
}: BannerProps & Pick<FakeAds, 'bannerState'>): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);

  const completeRequest = useEffectEvent(() => {
    if (bannerState === 'no-fill') return onError();
    setIsLoaded(true);
    onLoad();
  });

  useEffect(() => {
    const timer = setTimeout(() => completeRequest(), bannerState === 'slow' ? SLOW_BANNER_MS : 0);
    return () => clearTimeout(timer);
  }, [bannerState]);

  if (!isLoaded) return null;
  return (
    <View style={styles.banner}>
      <Text variant="caption" color="textSecondary">
        Test ad
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: 320, height: 50, alignItems: 'center', justifyContent: 'center' },
});
