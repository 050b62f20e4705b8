import { screen } from 'expo-router/testing-library';

import { createWork } from '../support/library-fixtures';
import { pressButton, pressByRole, renderApp, typeText } from '../support/render-app';
import { EMPTY_SHELF_TITLE, openWork } from '../support/work-actions';
import { createStoryLibrary } from '../support/work-fixtures';

async function selectPieceAction(title: string, action: string) {
  await pressButton(`Options for ${title}`);
  await pressButton(action);
}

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
