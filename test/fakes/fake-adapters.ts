import type { Clipboard } from '@/platform/clipboard';
import type { HapticEffect, Haptics } from '@/platform/haptics';
import type { PlatformAdapters } from '@/platform/platform-adapters';

import { createFakeAds, type FakeAds } from './fake-ads';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeClock, type FakeClock } from './fake-clock';
import type { FakeDisk } from './fake-disk';
import { createFakeFilePicker, type FakeFilePicker } from './fake-file-picker';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeReminders, type FakeReminders } from './fake-reminders';
import { createFakeSharing, type FakeSharing } from './fake-sharing';
import { createSampleLiterature } from './sample-literature';

export interface FakeAdapters extends PlatformAdapters {
  ads: FakeAds;
  appLifecycle: FakeAppLifecycle;
  billing: FakeBilling;
  clock: FakeClock;
  disk: FakeDisk;
  filePicker: FakeFilePicker;
  haptics: Haptics & { playedEffects: HapticEffect[] };
  network: FakeNetwork;
  openedUrls: string[];
  reminders: FakeReminders;
  sharing: FakeSharing;
}

// Shared by all instances, so that ids stay unique across a simulated relaunch.
let generatedIdCount = 0;

function createFakeClipboard(): Clipboard {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    async setText(text) {
      clipboardText = text;
    },
  };
}

export function createFakeAdapters(): FakeAdapters {
  const disk: FakeDisk = { state: 'working' };
  const playedEffects: HapticEffect[] = [];
  const openedUrls: string[] = [];
  return {
    ads: createFakeAds(),
    appLifecycle: createFakeAppLifecycle(),
    appVersion: '1.0.0',
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    disk,
    filePicker: createFakeFilePicker(),
    haptics: { playedEffects, playEffect: (effect) => playedEffects.push(effect) },
    literature: createSampleLiterature(),
    network: createFakeNetwork(),
    openedUrls,
    reminders: createFakeReminders(),
    sharing: createFakeSharing(disk),
    systemUi: { setAppearance: () => undefined, moveScreenReaderFocus: () => undefined },
    generateId: () => `id-${(generatedIdCount += 1)}`,
    getDeviceLanguageCode: () => 'en',
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}
