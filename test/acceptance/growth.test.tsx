import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { getDrills } from '@/catalog/drills';
import { submitAnswer } from '@/services/drills/submit-answer';
import { changeSettings } from '@/services/settings/change-settings';

import { pressStepButton, submitDrillAnswer } from '../support/drill-actions';
import { createWork } from '../support/library-fixtures';
import { passDrills } from '../support/progress-fixtures';
import { advanceTime, pressButton, pressByRole, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const [drill] = getDrills();

test('shows no drafts, no works, a streak of 0 and Novice on a fresh install', async () => {
  await renderApp(await createTestServices());
  expect(screen.getByText('No drafts yet')).toBeOnTheScreen();

  await pressByRole('tab', 'Works');
  expect(screen.getByText('Finish a piece to see it here')).toBeOnTheScreen();

  await pressByRole('tab', 'Growth');
  expect(screen.getByText('0-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Novice')).toBeOnTheScreen();
});

test('meets a goal of 1 and starts the streak with one passed drill', async () => {
  await renderApp(await createTestServices(), '/growth');
  await pressButton(/^Removing redundancy/);
  await pressStepButton('Start');

  await submitDrillAnswer();
  act(() => router.back());
  await advanceTime();

  expect(screen.getByText('Today’s goal met')).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

test('shows the progress toward an unmet goal', async () => {
  const services = await createTestServices();
  await changeSettings(services, { dailyGoal: 3 });
  await passDrills(services, 2);

  await renderApp(services, '/growth');

  expect(screen.getByLabelText('Today’s goal: 2 of 3')).toHaveTextContent('Today 2 / 3');
});

test('stays at Novice after one drill is passed 20 times', async () => {
  const services = await createTestServices();
  for (let passCount = 0; passCount < 20; passCount += 1) await passDrills(services, 1);

  await renderApp(services, '/growth');

  expect(screen.getByText('Novice')).toBeOnTheScreen();
  expect(screen.getByText('19 to Apprentice')).toBeOnTheScreen();
});

test('shows Apprentice for one finished piece and 19 passed drills', async () => {
  const services = await createTestServices();
  await createWork(services, 'free', '메모');
  await passDrills(services, 19);

  await renderApp(services, '/growth');

  expect(screen.getByText('Apprentice')).toBeOnTheScreen();
  expect(screen.getByText('40 to Craftsman')).toBeOnTheScreen();
});

test('shows the finished pieces and the characters written', async () => {
  const services = await createTestServices();
  await createWork(services, 'free', '메모');

  await renderApp(services, '/growth');

  expect(screen.getByLabelText('Finished pieces: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Characters written: 10')).toBeOnTheScreen();
});

test('labels each bar with its technique and accuracy', async () => {
  const services = await createTestServices();
  const hedgeDrill = getDrills().find(({ technique }) => technique === 'hedges');
  await submitAnswer(services, drill, drill.modelAnswer);
  await submitAnswer(services, hedgeDrill, hedgeDrill.source);

  await renderApp(services, '/growth');

  for (const name of [
    'Removing redundancy, 100%',
    'Removing hedges, 0%, lowest',
    'Compression, no attempts yet',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('opens the drills of a technique from its bar', async () => {
  await renderApp(await createTestServices(), '/growth');

  await pressButton(/^Compression/);

  expect(screen).toHavePathnameWithParams('/drill-session?technique=compression');
});

test('starts a new day at midnight and keeps the streak', async () => {
  const services = await createTestServices();
  services.clock.setTime('2027-03-10T23:58');
  await passDrills(services, 1);
  await renderApp(services, '/growth');

  await advanceTime(120_000);

  expect(screen.getByLabelText('Today’s goal: 0 of 1')).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

test('ends the streak on return to the foreground after a missed day', async () => {
  const services = await createTestServices();
  await passDrills(services, 1);
  await renderApp(services, '/growth');

  services.clock.addTime({ days: 2 });
  act(() => services.appLifecycle.setActive(true));
  await advanceTime();

  expect(screen.getByText('0-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Goal met on 1 of the last 42 days')).toBeOnTheScreen();
});
