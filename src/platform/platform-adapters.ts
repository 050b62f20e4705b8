import type { Ads } from './ads';
import type { AppLifecycle } from './app-lifecycle';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { FilePicker } from './file-picker';
import type { Haptics } from './haptics';
import type { LiteratureSource } from './literature-source';
import type { Network } from './network';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { SystemUi } from './system-ui';

/** Every device capability except SQLite. An entry point supplies real adapters or stand-ins. */
export interface PlatformAdapters {
  ads: Ads;
  appLifecycle: AppLifecycle;
  appVersion: string;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  filePicker: FilePicker;
  haptics: Haptics;
  literature: LiteratureSource;
  network: Network;
  reminders: Reminders;
  sharing: Sharing;
  systemUi: SystemUi;
  generateId(): string;
  /** Returns the ISO 639 code of the device's preferred language. */
  getDeviceLanguageCode(): string;
  /** Opens `url` in the browser. */
  openUrl(url: string): Promise<void>;
}
