import { screen } from 'expo-router/testing-library';

import { getDrills } from '@/catalog/drills';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/use-double-tap-guard';

import { advanceTime, pressButton, typeText } from './render-app';

/** Returns the drill whose source the untouched answer input holds. */
export function getCurrentDrill() {
  const { defaultValue } = screen.getByLabelText('Your sentence').props;
  const drill = getDrills().find(({ source }) => source === defaultValue);
  if (!drill) throw new Error(`no drill has the source ${defaultValue}`);
  return drill;
}

/** Presses a button of a session's footer, once the footer accepts touches. */
export async function pressStepButton(name: string) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}

export async function submitDrillAnswer(answer = getCurrentDrill().modelAnswer) {
  typeText('Your sentence', answer);
  await pressStepButton('Submit');
}

export async function skipDrills(drillCount: number) {
  for (let index = 0; index < drillCount; index += 1) await pressStepButton('Skip');
}
