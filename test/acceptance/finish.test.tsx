import { screen } from 'expo-router/testing-library';

import { createDraft } from '@/services/pieces/create-draft';

import { createCompleteDraft, createSlots, createWork } from '../support/library-fixtures';
import { advanceTime, pressButton, pressByRole, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';
import { createStoryLibrary, readWorks } from '../support/work-fixtures';

const CONFIRM_LABEL = 'Finish and add to Works';

async function openPoem(texts: string[]) {
  const services = await createTestServices();
  await createDraft(services, { genre: 'poem', title: '첫눈', slots: createSlots('poem', texts) });
  await renderApp(services);
  await pressButton(/^첫눈,/);
  return services;
}

async function openFinishScreen() {
  const { services } = await createStoryLibrary();
  await createWork(services, 'essay', '부엌의 계절');
  await createCompleteDraft(services, 'story', '첫차');
  await renderApp(services);
  await pressButton(/^첫차,/);
  await pressButton('Finish');
  return services;
}

describe('a poem', () => {
  test('cannot be finished with an empty slot', async () => {
    await openPoem(['눈이 온다', '길이 없다']);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  test('becomes a work of one piece with no Continue once its last slot is filled', async () => {
    await openPoem(['눈이 온다', '길이 없다']);
    typeText('Closing line', '그래도 간다');

    await pressButton('Finish');

    expect(screen.getByText('Poem · 1 piece')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});

test('offers a new work and only the works of the same genre', async () => {
  await openFinishScreen();

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.getByRole('radio', { name: 'New work' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '밤의 정류장' })).not.toBeChecked();
});

test('suggests the title of the piece for a new work', async () => {
  await openFinishScreen();

  expect(screen.getByLabelText('Work title')).toHaveDisplayValue('첫차');
});

test('opens a new work under the typed title', async () => {
  await openFinishScreen();
  typeText('Work title', '새벽 노선');

  await pressButton(CONFIRM_LABEL);

  expect(screen.getByRole('heading', { name: '새벽 노선' })).toBeOnTheScreen();
});

test('asks for a title instead of creating a work with a blank one', async () => {
  const services = await openFinishScreen();
  typeText('Work title', ' \u3164');

  await pressButton(CONFIRM_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent('Give the work a title');
  expect(await readWorks(services)).toHaveLength(2);
});

test('adds the piece to the end of the selected work', async () => {
  await openFinishScreen();
  await pressByRole('radio', '밤의 정류장');

  await pressButton(CONFIRM_LABEL);

  expect(screen.getByRole('button', { name: /^3\. 첫차/ })).toBeOnTheScreen();
});

test('preselects the work that a draft continues', async () => {
  const { services, workId } = await createStoryLibrary();
  const slots = createSlots('story', ['가', '나', '다', '라', '마']);
  const pieceId = await createDraft(services, { genre: 'story', workId, slots });
  await renderApp(services, `/piece/${pieceId}`);

  await pressButton('Finish');

  expect(screen.getByRole('radio', { name: '밤의 정류장' })).toBeChecked();
});

test('goes Back from the finished work to the shelf', async () => {
  await openFinishScreen();
  await pressButton(CONFIRM_LABEL);

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Works' })).toBeSelected();
});

test('stamps the seal on finishing and not on the next visit', async () => {
  const services = await openFinishScreen();
  await pressButton(CONFIRM_LABEL);
  await advanceTime(1000);
  await pressButton('Back');

  await pressButton(/^첫차,/);
  await advanceTime(1000);

  expect(services.haptics.playedEffects).toEqual(['impact']);
});

test('stays on the form when the write fails', async () => {
  const services = await openFinishScreen();
  services.disk.state = 'full';

  await pressButton(CONFIRM_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
});

test('redirects a link to the Editor when a slot is empty', async () => {
  const services = await createTestServices();
  const slots = createSlots('essay', ['첫 줄이다.']);
  const pieceId = await createDraft(services, { genre: 'essay', slots });

  await renderApp(services, `/piece/${pieceId}/finish`);

  expect(screen.getByText(/^To finish, fill in/)).toBeOnTheScreen();
});
