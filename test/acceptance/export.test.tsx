import { screen } from 'expo-router/testing-library';

import { saveSlotTexts } from '../support/library-fixtures';
import { pressButton, renderApp } from '../support/render-app';
import { createStoryLibrary } from '../support/work-fixtures';

test.each([
  ['밤의 정류장.txt', /^Text/],
  ['밤의 정류장.md', /^Markdown/],
])('gives the share sheet %s with the pieces in their current order', async (fileName, option) => {
  const { services, workId } = await createStoryLibrary(['분실물', '막차']);
  await renderApp(services, `/work/${workId}`);
  await pressButton('Reorder 막차');
  await pressButton('Move up');
  await pressButton('Close sheet');
  await pressButton('Export');

  await pressButton(option);

  expect(services.sharing.sharedFiles).toMatchObject([
    { fileName, content: expect.stringMatching(/밤의 정류장.*막차 문장 5.*분실물 문장 1/s) },
  ]);
});

test('shows "Export failed" and keeps the work when the file cannot be written', async () => {
  const { services, workId } = await createStoryLibrary();
  await renderApp(services, `/work/${workId}`);
  services.disk.state = 'full';
  await pressButton('Export');

  await pressButton(/^Text/);

  expect(screen.getByRole('alert')).toHaveTextContent('Export failed');
  expect(screen.getByText('Story · 2 pieces')).toBeOnTheScreen();
});

test('hides "Export failed" when a retry succeeds', async () => {
  const { services, workId } = await createStoryLibrary();
  await renderApp(services, `/work/${workId}`);
  services.disk.state = 'full';
  await pressButton('Export');
  await pressButton(/^Text/);
  services.disk.state = 'working';
  await pressButton('Export');

  await pressButton(/^Text/);

  expect(screen.queryByText('Export failed')).toBeNull();
});

test('disables Export for a work that holds only drafts', async () => {
  const { services, workId, pieceIds } = await createStoryLibrary(['막차']);
  await saveSlotTexts(services, pieceIds[0], ['한 칸만 남았다.']);

  await renderApp(services, `/work/${workId}`);

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});
