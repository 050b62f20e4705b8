import type { HostInstance } from 'react-native';

interface SystemAppearance {
  colorScheme: 'light' | 'dark';
  /** False when the writer's setting overrides the device's color scheme. */
  followsDevice: boolean;
  backgroundColor: string;
}

export interface SystemUi {
  /** Themes what the OS draws: the window background, text menus, scroll bars and system sheets. */
  setAppearance(appearance: SystemAppearance): void;
  moveScreenReaderFocus(view: HostInstance): void;
}
