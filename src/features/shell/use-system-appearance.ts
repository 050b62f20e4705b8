import { useEffect } from 'react';

import { useServices } from '@/providers/services-context';
import { useSettings } from '@/providers/use-settings';
import { useTheme } from '@/ui/theme-context';

/** Keeps the views that the OS draws in the app's theme. */
export function useSystemAppearance(): void {
  const { systemUi } = useServices();
  const { colorScheme, colors } = useTheme();
  const followsDevice = useSettings().theme === 'system';

  useEffect(() => {
    systemUi.setAppearance({ colorScheme, followsDevice, backgroundColor: colors.background });
  }, [systemUi, colorScheme, followsDevice, colors]);
}
