import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { StartupGate, type StartupProps } from './features/shell/startup-gate';
import { FONTS } from './ui/theme';

const routeContext = require.context('./app');

const FONT_FILES = {
  [FONTS.serif]: require('@expo-google-fonts/gowun-batang/400Regular/GowunBatang_400Regular.ttf'),
  [FONTS.serifBold]: require('@expo-google-fonts/gowun-batang/700Bold/GowunBatang_700Bold.ttf'),
  [FONTS.sans]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [FONTS.sansSemibold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
};

/** The whole app. An entry point decides which adapters `createServices` uses. */
export function AppRoot(props: StartupProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <StartupGate {...props} isLoadingFonts={!areFontsLoaded && !fontError}>
      <ExpoRoot context={routeContext} />
    </StartupGate>
  );
}
