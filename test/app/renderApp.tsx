import './configureRendering';
import { setTimeout as delay } from 'node:timers/promises';
import type { UnknownAction } from '@reduxjs/toolkit';
import { getItemName } from '@tagworth/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { TAB_ROLE } from '../../src/components/common';
import type { PricedItem } from '../../src/domain';
import { itemAdded, profileUpdated, saveChanges } from '../../src/store';
import type { AppServices } from '../../src/types/services';
import { startRuntime } from './createTestServices';

/** The tab navigator updates its state from a timer after each transition. */
const TAB_TRANSITION_MS = 60;

/** Renders the app on the current content of the device's storage. */
export async function launchApp(services: AppServices) {
  render(<App services={services} />);
  // Start-up and the first sync are promise chains, which settle before the next macrotask.
  await act(() => delay(0));
  await act(() => delay(TAB_TRANSITION_MS));
}

/** Stores an onboarded profile and the result of `actions`, then launches the app on that storage. */
export async function renderApp(services: AppServices, actions: UnknownAction[] = []) {
  const { store } = await startRuntime(services);
  [profileUpdated({ isOnboarded: true }), ...actions].forEach(action => store.dispatch(action));
  await store.dispatch(saveChanges());
  await launchApp(services);
}

/** Launches the app with `item` stored, and opens its Item screen. */
export async function openItem(
  services: AppServices,
  item: PricedItem,
  actions: UnknownAction[] = [],
) {
  await renderApp(services, [itemAdded(item), ...actions]);
  await pressControl(getItemName(item.valuation, 'en'));
}

/** Returns the state that the next launch would load. */
export async function readStoredState(services: AppServices) {
  const { store } = await act(() => startRuntime(services));
  return store.getState();
}

/** Jest runs as iOS, where a tab is a button with a selection state. */
async function findTab(name: string | RegExp) {
  const controls = await screen.findAllByRole(TAB_ROLE, { name });
  const tabs = controls.filter(({ props }) => props.accessibilityState.selected !== undefined);
  expect(tabs).toHaveLength(1);
  return tabs[0];
}

/** Waits until the control exists and is enabled. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await (role === 'tab'
    ? findTab(name)
    : screen.findByRole(role, { name, disabled: false }));
  await act(async () => fireEvent.press(control));
  if (role === 'tab') {
    await act(() => delay(TAB_TRANSITION_MS));
  }
}

export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  await act(async () => fireEvent.changeText(field, text));
}
