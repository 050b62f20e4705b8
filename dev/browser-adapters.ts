import type { PickedFile } from '@/platform/file-picker';
import type { TextFile } from '@/platform/sharing';

import { findBundledLiterature } from '../content/literature/bundled-literature';
import { createFakeAdapters, type FakeAdapters } from '../test/fakes/fake-adapters';
import { createFakeSharing } from '../test/fakes/fake-sharing';

function downloadFile({ fileName, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function toPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.click();
  });
}

/** A store account outlives the app. Without this, a reload would look like a refund. */
function persistStoreAccount({ billing }: FakeAdapters): void {
  if (localStorage.getItem('ownership') === 'purchased') billing.ownership = 'purchased';
  addEventListener('pagehide', () => localStorage.setItem('ownership', billing.ownership));
}

/** Returns the test stand-ins, connected to the browser wherever it has an equivalent. */
export function createBrowserAdapters(): FakeAdapters {
  const adapters = createFakeAdapters();
  const sharing = createFakeSharing(adapters.disk, downloadFile);
  sharing.shareText = async (content) =>
    downloadFile({ fileName: 'shared-text.txt', mimeType: 'text/plain', content });
  document.addEventListener('visibilitychange', () =>
    adapters.appLifecycle.setActive(!document.hidden),
  );
  persistStoreAccount(adapters);

  return {
    ...adapters,
    sharing,
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => navigator.clipboard.writeText(text),
    },
    filePicker: { ...adapters.filePicker, pickFile },
    literature: findBundledLiterature() ?? adapters.literature,
    generateId: () => crypto.randomUUID(),
    getDeviceLanguageCode: () => new Intl.Locale(navigator.language).language,
  };
}
