import { fireEvent, screen } from 'expo-router/testing-library';

import { pressStepButton, submitDrillAnswer } from '../support/drill-actions';
import { createCompleteDraft } from '../support/library-fixtures';
import { passDrills } from '../support/progress-fixtures';
import {
  advanceTime,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
} from '../support/render-app';
import { createTestServices } from '../support/test-services';

const GOAL_MESSAGE = /You met today’s goal/;

async function renderWithPassedDrills(drillCount) {
  const services = await createTestServices();
  await createCompleteDraft(services, 'free', '메모');
  await passDrills(services, drillCount);
  await renderApp(services);
  return services;
}

async function meetGoalInEditor() {
  await renderWithPassedDrills(0);
  await pressButton(/^메모, Free/);
  fireEvent.changeText(screen.getByDisplayValue('메모 문장 1이다.'), '비가 왔다.');
  await advanceTime(1000);
  await advanceTime(1000);
}

test('announces a goal met in the Editor only after the Editor closes', async () => {
  await meetGoalInEditor();
  expect(screen.queryByText(GOAL_MESSAGE)).toBeNull();

  await pressButton('Back');
  await advanceTime(1000);

  expect(screen.getByText(GOAL_MESSAGE)).toBeOnTheScreen();
});

test('announces nothing during a drill session', async () => {
  await renderApp(await createTestServices(), '/drill-session?technique=hedges');
  await pressStepButton('Start');

  await submitDrillAnswer();
  await advanceTime(1000);

  expect(screen.getByText('All conditions met')).toBeOnTheScreen();
  expect(screen.queryByText(GOAL_MESSAGE)).toBeNull();
});

test('waits until an Undo toast has expired', async () => {
  await renderWithPassedDrills(1);
  await pressButton('Options for 메모');
  await pressButton('Delete draft');

  await advanceTime(7000);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

  await advanceTime(1000);
  await advanceTime(1000);
  expect(screen.getByText(GOAL_MESSAGE)).toBeOnTheScreen();
});

test('hides the announcement when the Editor opens', async () => {
  await renderWithPassedDrills(1);
  await advanceTime(1000);
  expect(screen.getByText(GOAL_MESSAGE)).toBeOnTheScreen();

  await pressButton(/^메모, Free/);

  expect(screen.queryByText(GOAL_MESSAGE)).toBeNull();
});

test('announces a goal and a title in one toast', async () => {
  await renderWithPassedDrills(20);

  await advanceTime(1000);

  expect(screen.getByText(GOAL_MESSAGE)).toHaveTextContent(/new title: Apprentice/);
});

test('does not repeat an announcement after a relaunch', async () => {
  const services = await renderWithPassedDrills(20);
  await advanceTime(1000);

  await relaunchApp(services);
  await advanceTime(1000);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('does not repeat an announcement that could not be recorded', async () => {
  const services = await renderWithPassedDrills(1);
  services.disk.state = 'full';
  await advanceTime(1000);

  await pressByRole('alert', GOAL_MESSAGE);
  await advanceTime(1000);

  expect(screen.queryByRole('alert')).toBeNull();
});
