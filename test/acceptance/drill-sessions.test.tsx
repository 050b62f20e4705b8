import { screen } from 'expo-router/testing-library';

import { getDrills } from '@/catalog/drills';
import { submitAnswer } from '@/services/drills/submit-answer';
import { replaceFlagCounts } from '@/storage/flag-count-repository';

import {
  getCurrentDrill,
  pressStepButton,
  skipDrills,
  submitDrillAnswer,
} from '../support/drill-actions';
import { createCompleteDraft } from '../support/library-fixtures';
import { passDrills } from '../support/progress-fixtures';
import { pressButton, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const drills = getDrills().filter(({ technique }) => technique === 'redundancy');

async function startSession() {
  await renderApp(await createTestServices(), '/drill');
  await pressButton(/^Removing redundancy/);
  await pressStepButton('Start');
}

test('shows eight techniques on a fresh install', async () => {
  await renderApp(await createTestServices(), '/drill');

  expect(screen.getAllByRole('button', { name: /, 0 of 5[01] passed, Not started$/ })).toHaveLength(
    8,
  );
});

test('gives the reasons for today’s five', async () => {
  const services = await createTestServices();
  const pieceId = await createCompleteDraft(services, 'free', '초고');
  await services.database.write((connection) =>
    replaceFlagCounts(connection, pieceId, [
      { technique: 'hedges', flagCount: 4 },
      { technique: 'verbs', flagCount: 2 },
    ]),
  );
  await submitAnswer(services, drills[0], drills[0].source);

  await renderApp(services, '/drill');

  expect(
    screen.getByText('1 to try again · 3 on hedges, 1 on noun chains in your writing'),
  ).toBeOnTheScreen();
});

test.each([
  [4, 'Today’s five · 4 passed'],
  [5, '5 passed · Five more'],
])('shows %i drills passed today as "%s"', async (drillCount, expectedTitle) => {
  const services = await createTestServices();
  await passDrills(services, drillCount);

  await renderApp(services, '/drill');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('starts today’s five with an earlier failure, and without its lesson', async () => {
  const services = await createTestServices();
  await submitAnswer(services, drills[1], drills[1].source);
  await renderApp(services, '/drill');

  await pressButton(/^Today’s five/);

  expect(getCurrentDrill()).toBe(drills[1]);
});

test('ends five drills with a summary', async () => {
  await startSession();
  await submitDrillAnswer();
  await pressStepButton('Next');
  await submitDrillAnswer(drills[1].source);
  await pressStepButton('Next');

  await skipDrills(3);

  expect(screen.getByText('1 of 5 sentences rewritten')).toBeOnTheScreen();
  expect(screen.getByLabelText(`To try again: ${drills[1].source}`)).toBeOnTheScreen();
  expect(screen.getAllByText('Skipped')).toHaveLength(3);
});

test('continues from the summary with the next five drills', async () => {
  await startSession();
  await skipDrills(5);

  await pressStepButton('Five more');

  expect(getCurrentDrill()).toBe(drills[5]);
});

test('starts the next session with a failure whose second try was skipped', async () => {
  await startSession();
  await submitDrillAnswer(drills[0].source);
  await pressStepButton('Try again');
  await skipDrills(5);

  await pressStepButton('Five more');

  expect(getCurrentDrill()).toBe(drills[0]);
});

test('does not reopen a technique on its skipped drills', async () => {
  await startSession();
  await submitDrillAnswer();
  await pressStepButton('Next');
  await skipDrills(4);
  await pressStepButton('Done');

  await pressButton(/^Removing redundancy/);

  expect(getCurrentDrill()).toBe(drills[5]);
});

test('opens a completed technique on its least recently practised drills', async () => {
  const services = await createTestServices();
  for (const drill of [...drills, ...drills.slice(0, 2)]) {
    services.clock.addTime({ minutes: 1 });
    await submitAnswer(services, drill, drill.modelAnswer);
  }
  await renderApp(services, '/drill');

  await pressButton(/^Removing redundancy, 51 of 51 passed/);

  expect(getCurrentDrill()).toBe(drills[2]);
});

test('shows the not-found state for an unknown technique', async () => {
  await renderApp(await createTestServices(), '/drill-session?technique=spelling');

  expect(screen.getByText('Nothing is here')).toBeOnTheScreen();
});
