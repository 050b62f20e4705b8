import { screen } from 'expo-router/testing-library';

import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/use-double-tap-guard';

import { SLOW_COMMIT_MS } from '../fakes/fake-disk';
import { getHighlightedTexts, openRevise } from '../support/open-revise';
import { advanceTime, pressButton, pressByRole, relaunchApp } from '../support/render-app';

const REPLACE_LABEL = 'Replace 금일은 with 오늘은';

async function openSecondOfThreeHints() {
  const revise = await openRevise(['문이 바람에 의해 열렸다. 금일은 쉰다. 날이 다소 춥다.']);
  await pressByRole('link', '금일은');
  return revise;
}

test.each(['Dismiss', REPLACE_LABEL, 'Turn off rule'])(
  'opens the next hint after %s',
  async (buttonName) => {
    await openSecondOfThreeHints();

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: /다소/ })).toBeOnTheScreen();
  },
);

test.each(['Dismiss', REPLACE_LABEL])(
  'returns to the hint when %s is undone',
  async (buttonName) => {
    await openSecondOfThreeHints();
    await pressButton(buttonName);

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: /금일/ })).toBeOnTheScreen();
  },
);

test('opens the next hint after a replacement shifts its offset', async () => {
  await openRevise(['먼지가 다소 두껍게 앉았다. 금일은 쉰다.']);
  await pressButton('Review hints');

  await pressButton(/^(Replace|Remove) 다소/);

  expect(screen.getByRole('heading', { name: /금일/ })).toBeOnTheScreen();
});

test('dismisses one hint on a double tap', async () => {
  await openSecondOfThreeHints();

  await pressButton('Dismiss');
  await pressButton('Dismiss');

  expect(getHighlightedTexts()).toHaveLength(2);
});

test('stays in Revise when a double tap on the last hint reaches the bar behind it', async () => {
  const { pieceId } = await openRevise(['금일은 쉰다.']);
  await pressButton('Review hints');

  await pressButton('Dismiss');
  await pressButton('Back to writing');

  expect(screen).toHavePathname(`/piece/${pieceId}/revise`);
});

test('closes the sheet after the last hint', async () => {
  await openSecondOfThreeHints();
  await pressButton('Next hint');

  await pressButton('Dismiss');

  expect(screen.getByRole('button', { name: 'Review hints' })).toBeOnTheScreen();
});

test('resumes at the hint whose sheet was closed', async () => {
  await openSecondOfThreeHints();
  await pressButton('Close sheet');

  await pressButton('Review hints');

  expect(screen.getByRole('heading', { name: /금일/ })).toBeOnTheScreen();
});

test('stores a dismissal that is made while an earlier one is being written', async () => {
  const { services, pieceId } = await openSecondOfThreeHints();
  services.disk.state = 'slow';
  await pressButton('Dismiss');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);

  await pressButton('Dismiss');
  services.disk.state = 'working';
  await advanceTime(SLOW_COMMIT_MS);
  await relaunchApp(services, `/piece/${pieceId}/revise`);

  expect(getHighlightedTexts()).toEqual(['에 의해']);
});

test('returns to a hint whose dismissal fails, and says so', async () => {
  const { services } = await openSecondOfThreeHints();
  services.disk.state = 'full';

  await pressButton('Dismiss');

  expect(screen.getByRole('heading', { name: /금일/ })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('undoes a replacement while an earlier Undo is being written', async () => {
  const { services } = await openSecondOfThreeHints();
  services.disk.state = 'slow';
  await pressButton(REPLACE_LABEL);
  await pressButton('Undo');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(REPLACE_LABEL);

  await pressButton('Undo');

  expect(getHighlightedTexts()).toContain('금일은');
});
