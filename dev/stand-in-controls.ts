import type { FakeAdapters } from '../test/fakes/fake-adapters';
import { BANNER_STATES, CONSENT_STATES } from '../test/fakes/fake-ads';
import { OWNERSHIP_STATES, PAYMENT_RESULTS, STORE_STATES } from '../test/fakes/fake-billing';
import { DISK_STATES } from '../test/fakes/fake-disk';

export interface StandInControl {
  /** The label in the control panel, and the query parameter that sets the state at launch. */
  name: string;
  /** The first is the default. */
  states: readonly string[];
  setState(state: string): void;
}

function defineControl<State extends string>(
  name: string,
  states: readonly State[],
  setState: (state: State) => void,
): StandInControl {
  return {
    name,
    states,
    setState(requestedState) {
      const state = states.find((candidate) => candidate === requestedState);
      if (!state)
        throw new RangeError(`${name} must be one of ${states.join(', ')}, got ${requestedState}`);
      setState(state);
    },
  };
}

function throwLiteratureError(): never {
  throw new Error('The literature stand-in is in the state "throws"');
}

export function createStandInControls(adapters: FakeAdapters): StandInControl[] {
  const { listTexts } = adapters.literature;
  return [
    defineControl('disk', DISK_STATES, (state) => {
      adapters.disk.state = state;
    }),
    defineControl('network', ['online', 'offline'], (state) => {
      adapters.network.setOnline(state === 'online');
    }),
    defineControl('store', STORE_STATES, (state) => {
      adapters.billing.storeState = state;
    }),
    defineControl('payment', PAYMENT_RESULTS, (state) => {
      adapters.billing.paymentResult = state;
    }),
    defineControl('ownership', OWNERSHIP_STATES, (state) => {
      if (state === 'purchased') adapters.billing.deliverPurchase();
      else adapters.billing.ownership = state;
    }),
    defineControl('banner', BANNER_STATES, (state) => {
      adapters.ads.bannerState = state;
    }),
    defineControl('consent', CONSENT_STATES, (state) => {
      adapters.ads.consentState = state;
    }),
    // Screens read the literature while they render, so `throws` leads to the recovery screen.
    defineControl('literature', ['working', 'throws'], (state) => {
      adapters.literature.listTexts = state === 'throws' ? throwLiteratureError : listTexts;
    }),
    defineControl('notifications', ['granted', 'denied'], (state) => {
      adapters.reminders.permission = state;
    }),
  ];
}
