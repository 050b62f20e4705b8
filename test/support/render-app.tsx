import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ScrollView, View } from 'react-native';

import { AppProviders } from '@/providers/app-providers';

import { restartServices, type TestServices } from './test-services';

const SETTLE_STEP_MS = 10;
const SETTLE_STEP_COUNT = 4;
const LIST_HEIGHT = 2000;
const ROW_HEIGHT = 50;

const measuredViews = new WeakSet();

afterEach(async () => {
  // Unmounting starts timers, such as React Query's cache expiry, which must not be real ones.
  await act(async () => cleanup());
  jest.clearAllTimers();
  jest.useRealTimers();
});

function reportLayout(view, height) {
  if (!view.props.onLayout || measuredViews.has(view.instance)) return;
  measuredViews.add(view.instance);
  view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

/** A virtualized list shows no row until it and its rows have a size. */
function measureLists() {
  const lists = screen.UNSAFE_queryAllByType(ScrollView).filter((view) => view.props.onLayout);
  for (const list of lists) {
    act(() => reportLayout(list, LIST_HEIGHT));
    act(() => list.findAllByType(View).forEach((row) => reportLayout(row, ROW_HEIGHT)));
  }
}

/** Advances the fake timers by `durationMs`, then 40 ms more, so that queries and lists settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    measureLists();
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

/** Renders the real route tree, in English, under fake timers. */
export async function renderApp(services: TestServices, initialUrl = '/') {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Terminates the app with no chance to save, and launches it on what it had committed. */
export async function relaunchApp(services: TestServices, initialUrl = '/') {
  const restartedServices = await restartServices(services);
  screen.unmount();
  await renderApp(restartedServices, initialUrl);
  return restartedServices;
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Replaces the text of the input that is labelled `label`. No time passes. */
export function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
