import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { getDailyLog } from '@/storage/daily-log-repository';
import { listDrafts } from '@/storage/piece-repository';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/use-double-tap-guard';

import { createPickedFile } from '../fakes/fake-file-picker';
import { readContent } from '../support/library-fixtures';
import { advanceTime, pressButton, pressByRole, renderApp, typeText } from '../support/render-app';
import { createTestServices, restartServices } from '../support/test-services';
import { createStoryLibrary } from '../support/work-fixtures';

const TEXT = '눈이 녹았다.\n\n길이 젖었다.\n\n편지를 부쳤다.';

async function openImport() {
  const services = await createTestServices();
  await renderApp(services);
  await pressButton(/^Import/);
  return services;
}

/** Presses `buttonName` and waits until the confirm button is enabled. */
async function openArrangeStep(buttonName) {
  await pressButton(buttonName);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

async function arrangeText(text) {
  const services = await openImport();
  typeText('Text to import', text);
  await openArrangeStep('Next');
  return services;
}

async function readCommittedDraft(services) {
  const restartedServices = await restartServices(services);
  const [draft] = await restartedServices.database.read(listDrafts);
  const { title, slots } = await readContent(restartedServices, draft.id);
  return { title, texts: slots.map((slot) => slot.text) };
}

test('stores pasted text at once and opens it in the Editor', async () => {
  const services = await openImport();
  await services.clipboard.setText(`# 봄 편지\n\n${TEXT}`);
  await pressButton('Paste');
  await openArrangeStep('Next');

  await pressButton('Import and keep writing');

  expect(screen.getByLabelText('Opening scene')).toHaveDisplayValue('눈이 녹았다.');
  expect(await readCommittedDraft(services)).toEqual({
    title: '봄 편지',
    texts: [...TEXT.split('\n\n'), '', ''],
  });
});

test('appends a second paste to the text', async () => {
  const services = await openImport();
  typeText('Text to import', '먼저');
  await services.clipboard.setText('나중');

  await pressButton('Paste more');

  expect(screen.getByLabelText('Text to import')).toHaveProp('defaultValue', '먼저\n\n나중');
});

test('says when the clipboard is empty', async () => {
  await openImport();

  await pressButton('Paste');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing to paste/);
});

test('imports a file as a poem with an edited title', async () => {
  const services = await openImport();
  services.filePicker.nextFile = createPickedFile('시.md', '# 밤\r\n눈\r\n길\r\n\r\n새벽');
  await openArrangeStep('Choose file');
  await pressByRole('radio', 'Poem');
  typeText('Title', '첫눈');

  await pressButton('Import and keep writing');

  expect(await readCommittedDraft(services)).toEqual({
    title: '첫눈',
    texts: ['눈\n길', '새벽', ''],
  });
});

test('ignores the second press of a double tap on Next', async () => {
  await openImport();
  typeText('Text to import', TEXT);
  await pressButton('Next');

  await pressButton('Import and keep writing');

  expect(screen).toHavePathname('/import');
});

test('titles a file by its name, not by the title typed for the previous file', async () => {
  const services = await openImport();
  services.filePicker.nextFile = createPickedFile('1장.txt', TEXT);
  await openArrangeStep('Choose file');
  typeText('Title', '첫눈');
  await pressButton('Back');
  services.filePicker.nextFile = createPickedFile('2장.txt'.normalize('NFD'), TEXT);
  await openArrangeStep('Choose file');

  await pressButton('Import and keep writing');

  expect((await readCommittedDraft(services)).title).toBe('2장');
});

test('imports a complete chapter into a work and finishes it there', async () => {
  const { services, workId } = await createStoryLibrary();
  services.filePicker.nextFile = createPickedFile('첫차.txt', '가\n나\n다\n라\n마');
  await renderApp(services, `/work/${workId}`);
  await pressButton('More');
  await pressButton('Import a piece');
  await openArrangeStep('Choose file');
  await pressButton('Spread over all slots');
  await pressButton('Import and keep writing');
  await pressButton('Finish');

  await pressButton('Finish and add to Works');

  expect(screen.getByRole('button', { name: /^3\. 첫차, 5.characters/ })).toBeOnTheScreen();
});

test('marks the slots that the draft lacks', async () => {
  await arrangeText(TEXT);

  expect(screen.getAllByText('Still to write')).toHaveLength(2);
  expect(screen.getByText('To finish, fill in: Reversal, Closing')).toBeOnTheScreen();
});

test('moves a boundary with its arrows', async () => {
  const services = await arrangeText('가\n나\n다');
  await pressButton('Start Emerging thought one passage later');
  await pressButton('Start Reversal one passage earlier');

  await pressButton('Import and keep writing');

  expect((await readCommittedDraft(services)).texts).toEqual(['가\n나', '', '', '다', '']);
});

test('moves a tapped passage to the chosen slot', async () => {
  const services = await arrangeText('가\n나\n다');
  await pressButton('다');
  await pressByRole('radio', /^Closing/);

  await pressButton('Import and keep writing');

  expect((await readCommittedDraft(services)).texts).toEqual(['가', '나', '', '', '다']);
});

test('collapses 1,000 paragraphs to those at the boundaries', async () => {
  await arrangeText(Array.from({ length: 1000 }, (_, index) => `문단 ${index}`).join('\n'));

  expect(screen.getAllByText(/^문단/)).toHaveLength(8);
  expect(screen.getAllByText('Show 248 more')).toHaveLength(4);
});

test('credits only the sentence that is typed after an import', async () => {
  const services = await arrangeText(TEXT);
  await pressButton('Import and keep writing');

  typeText('Closing', '답장을 기다린다.');
  await advanceTime(1000);

  const log = await services.database.read((connection) => getDailyLog(connection, '2027-03-10'));
  expect(log.sentencesWritten).toBe(1);
});

const UNREADABLE_FILE = {
  fileName: 'a.txt',
  sizeBytes: 10,
  readBytes: () => Promise.reject(new Error('EIO')),
};

test.each([
  ['CP949', createPickedFile('a.txt', Uint8Array.of(0xbe, 0xc8, 0xb3, 0xe7)), /not UTF-8.*paste/],
  [
    'a backup file',
    createPickedFile('writing-training-backup-2027-03-10.json', '{}'),
    /backup file/,
  ],
  ['an unreadable file', UNREADABLE_FILE, /could not be read.*paste/],
  ['a large file without reading it', { ...UNREADABLE_FILE, sizeBytes: 2_000_000 }, /over 1 MB/],
])('refuses %s and names the cause', async (_, file, expectedMessage) => {
  const services = await openImport();
  services.filePicker.nextFile = file;

  await pressButton('Choose file');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the draft on screen when the write fails', async () => {
  const services = await arrangeText(TEXT);
  services.disk.state = 'full';

  await pressButton('Import and keep writing');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('눈이 녹았다.')).toBeOnTheScreen();
});

test('returns to the pasted text on system Back', async () => {
  await arrangeText(TEXT);

  act(() => router.back());

  expect(screen.getByLabelText('Text to import')).toHaveProp('defaultValue', TEXT);
});

test.each([
  ['Cancel', '/import'],
  ['Leave', '/'],
])('asks before discarding pasted text, and %s leads to %s', async (answer, pathname) => {
  await openImport();
  typeText('Text to import', TEXT);
  await pressButton('Back');

  await pressButton(answer);

  expect(screen).toHavePathname(pathname);
});
