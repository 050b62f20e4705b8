import { screen } from 'expo-router/testing-library';

import { SLOW_COMMIT_MS } from '../fakes/fake-disk';
import { createWork } from '../support/library-fixtures';
import { advanceTime, pressButton, pressByRole, renderApp, typeText } from '../support/render-app';
import { createTestServices } from '../support/test-services';
import { createStoryLibrary } from '../support/work-fixtures';

const EMPTY_SHELF_TITLE = 'Finish a piece to see it here';

async function openWork(pieceTitles?: string[]) {
  const { services } = await createStoryLibrary(pieceTitles);
  await renderApp(services, '/works');
  await pressButton(/^밤의 정류장,/);
  return services;
}

async function selectPieceAction(title: string, action: string) {
  await pressButton(`Options for ${title}`);
  await pressButton(action);
}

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
    expect(screen.getByText('Story · 2 pieces · 105 characters')).toBeOnTheScreen();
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
    ['returns its pieces to drafts', /^Return pieces to drafts/, 'Drafts 2'],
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

describe('reading', () => {
  test('shows the whole work under its headings', async () => {
    await openWork();

    await pressButton('Read from the start');

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['밤의 정류장', '분실물', '막차']);
  });

  test('goes from one piece to the next', async () => {
    await openWork();
    await pressButton(/^1\. 분실물/);

    await pressButton(/^Next piece/);

    expect(screen.getByText('막차 문장 1이다.')).toBeOnTheScreen();
    expect(screen.queryByText('분실물 문장 1이다.')).toBeNull();
  });

  test('shows an edit of a finished piece', async () => {
    await openWork();
    await pressButton(/^1\. 분실물/);
    await pressButton('Edit');
    typeText('Setup', '우산을 두고 내렸다.');

    await pressButton('Back');

    expect(screen.getByText('우산을 두고 내렸다.')).toBeOnTheScreen();
  });
});

describe('a piece', () => {
  test('returns to draft at the same index when it is left with an empty slot', async () => {
    await openWork();
    await selectPieceAction('분실물', 'Edit');
    typeText('Setup', '');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: '1. 분실물, Draft, 4/5' })).toBeOnTheScreen();
  });

  test('is copied as plain text', async () => {
    const services = await openWork();

    await selectPieceAction('막차', 'Copy text');

    expect(await services.clipboard.getText()).toMatch(/^막차\n\n막차 문장 1이다\./);
  });

  test('is shared as plain text', async () => {
    const services = await openWork();

    await selectPieceAction('막차', 'Share text');

    expect(services.sharing.sharedTexts).toEqual([expect.stringContaining('막차 문장 5이다.')]);
  });

  test('moves to the end of another work', async () => {
    const { services, workId } = await createStoryLibrary();
    await createWork(services, 'story', '새벽 노선', ['첫차']);
    await renderApp(services, `/work/${workId}`);
    await selectPieceAction('분실물', 'Move to another work');
    await pressByRole('radio', '새벽 노선');

    await pressButton('Move');

    expect(screen.getByRole('heading', { name: '새벽 노선' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^2\. 분실물/ })).toBeOnTheScreen();
  });

  test('returns to its index when its deletion is undone', async () => {
    await openWork();
    await selectPieceAction('분실물', 'Delete piece');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /^1\. 분실물/ })).toBeOnTheScreen();
  });

  test('closes its reader when it is deleted in the Editor', async () => {
    await openWork();
    await pressButton(/^1\. 분실물/);
    await pressButton('Edit');
    await pressButton('More');

    await pressButton(/^Delete/);

    expect(screen.getByRole('button', { name: /^1\. 막차/ })).toBeOnTheScreen();
  });

  test('is deleted with its work when it is the last one', async () => {
    await openWork(['막차']);

    await selectPieceAction('막차', 'Delete piece');

    expect(screen.getByText(EMPTY_SHELF_TITLE)).toBeOnTheScreen();
  });
});

test('shows the not-found state for a link to a missing work', async () => {
  await renderApp(await createTestServices(), '/work/missing');

  expect(screen.getByText('Nothing is here')).toBeOnTheScreen();
});
