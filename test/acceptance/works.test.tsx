import { screen } from 'expo-router/testing-library';

import { SLOW_COMMIT_MS } from '../fakes/fake-disk';
import { advanceTime, pressButton, pressByRole, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';
import { EMPTY_SHELF_TITLE, openWork } from '../support/work-actions';
import { createStoryLibrary } from '../support/work-fixtures';

async function submitTitle(title: string) {
  await pressButton('More');
  await pressButton('Rename');
  typeText('Work title', title);
  await pressButton('Save');
}

async function deleteWork(choice: RegExp) {
  await pressButton('More');
  await pressButton('Delete work');
  await pressButton(choice);
}

describe('the shelf', () => {
  test('is empty on a fresh install', async () => {
    await renderApp(await createTestServices());

    await pressByRole('tab', 'Works');

    expect(screen.getByText(EMPTY_SHELF_TITLE)).toBeOnTheScreen();
  });

  test('lists a work with its genre, piece count and characters', async () => {
    const { services } = await createStoryLibrary();

    await renderApp(services, '/works');

    expect(screen.getByText('1 work · 2 finished pieces')).toBeOnTheScreen();
    expect(screen.getByText('Story · 2 pieces\n105 characters')).toBeOnTheScreen();
  });

  test.each([
    ['Backup and restore', '/backup'],
    ['Trash', '/trash'],
  ])('opens %s from its menu', async (label, expectedPathname) => {
    await renderApp(await createTestServices(), '/works');
    await pressButton('Backup and Trash');

    await pressButton(label);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('Continue', () => {
  test('adds a draft with a badge, outside the totals', async () => {
    await openWork();
    await pressButton('Continue');
    typeText('Setup', '불이 켜졌다.');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: '3. 불이 켜졌다., Draft, 1/5' })).toBeOnTheScreen();
    expect(screen.getByText('Story · 2 pieces')).toBeOnTheScreen();
  });

  test('adds a draft that Export says it leaves out', async () => {
    await openWork();
    await pressButton('Continue');
    typeText('Setup', '불이 켜졌다.');
    await pressButton('Back');

    await pressButton('Export');

    expect(screen.getByText('1 draft is left out until you finish it.')).toBeOnTheScreen();
  });

  test('adds nothing when the writer types nothing', async () => {
    await openWork();
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getAllByRole('button', { name: /^\d+\. / })).toHaveLength(2);
  });
});

describe('Rename', () => {
  test('shows the new title on the shelf', async () => {
    await openWork();
    await submitTitle('새벽 노선');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^새벽 노선,/ })).toBeOnTheScreen();
  });

  test('asks for a title when it is blank', async () => {
    await openWork();

    await submitTitle('\u200B');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the work a title');
  });
});

describe('Delete work', () => {
  test.each([
    ['deletes its pieces', /^Delete pieces too/, 'No drafts yet'],
    ['returns its pieces to drafts', /^Return pieces to drafts/, 'Drafts (2)'],
  ])('%s on request', async (_, choice, expectedWriteHomeText) => {
    await openWork();

    await deleteWork(choice);

    expect(screen.getByText(EMPTY_SHELF_TITLE)).toBeOnTheScreen();
    await pressByRole('tab', 'Write');
    expect(screen.getByText(expectedWriteHomeText)).toBeOnTheScreen();
  });

  test.each([/^Delete pieces too/, /^Return pieces to drafts/])(
    'is undone after %s',
    async (choice) => {
      await openWork();
      await deleteWork(choice);

      await pressButton('Undo');

      expect(screen.getByText('1 work · 2 finished pieces')).toBeOnTheScreen();
    },
  );

  test('stays on the shelf when the writer goes back during a delayed write', async () => {
    const services = await openWork();
    services.disk.state = 'slow';
    await deleteWork(/^Delete pieces too/);
    await pressButton('Back');

    await advanceTime(SLOW_COMMIT_MS);

    expect(screen).toHavePathname('/works');
  });

  test('opens the work again after Undo', async () => {
    await openWork();
    await deleteWork(/^Delete pieces too/);
    await pressButton('Undo');

    await pressButton(/^밤의 정류장,/);

    expect(screen.getByRole('button', { name: /^1\. 분실물/ })).toBeOnTheScreen();
  });
});

test('shows the not-found state for a link to a missing work', async () => {
  await renderApp(await createTestServices(), '/work/missing');

  expect(screen.getByText('Nothing is here')).toBeOnTheScreen();
});
