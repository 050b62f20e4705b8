import type { StandInControl } from './stand-in-controls';

function createSelect(
  { name, states, setState }: StandInControl,
  initialState: string | null,
): HTMLElement {
  const select = document.createElement('select');
  select.name = name;
  select.append(...states.map((state) => new Option(state, state, false, state === initialState)));
  select.onchange = () => setState(select.value);
  const label = document.createElement('label');
  label.append(name, select);
  return label;
}

function createButton(label: string, onClick: () => void): HTMLElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.onclick = onClick;
  return button;
}

/** Applies the states in `parameters`, and fills the panel that a wide window shows beside the app. */
export function mountControlPanel(
  controls: readonly StandInControl[],
  actions: Record<string, () => void>,
  parameters: URLSearchParams,
): void {
  const panel = document.getElementById('controls');
  for (const control of controls) {
    const initialState = parameters.get(control.name);
    if (initialState !== null) control.setState(initialState);
    panel?.append(createSelect(control, initialState));
  }
  panel?.append(...Object.entries(actions).map(([label, onClick]) => createButton(label, onClick)));
}
