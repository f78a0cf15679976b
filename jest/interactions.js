import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';

import { ROW_HEIGHT } from './mocks/listLayout';

// A response renders a screen that sends the next request. A launch is the longest such chain.
const RENDER_PASS_COUNT = 15;

/** Delivers pending responses, storage reads and zero-delay timers, and renders their results. */
export async function flushUpdates() {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(async () => jest.advanceTimersByTime(1));
  }
}

/** Runs `fireAction` and renders everything that follows from it without a delay. */
export async function performAction(fireAction) {
  await act(async () => fireAction());
  await flushUpdates();
}

export function advanceSeconds(seconds) {
  return performAction(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export async function toggleSwitch(label) {
  const element = screen.getByLabelText(label);
  fireEvent(element, 'valueChange', !element.props.on);
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Returns queries limited to the Field of the control with `label`, where its error appears. */
export function withinField(label) {
  let element = screen.getByLabelText(label);
  while (element.type.name !== 'Field') element = element.parent;
  return within(element);
}

function getRefreshableList() {
  return screen.root.find(
    (element) =>
      element.type === 'RCTScrollView' &&
      element.props.refreshControl &&
      !isHiddenFromAccessibility(element),
  );
}

export function pullToRefresh() {
  return performAction(() => {
    getRefreshableList().props.refreshControl.props.onRefresh();
  });
}

export function isRefreshing() {
  return getRefreshableList().props.refreshControl.props.refreshing;
}

export async function scrollToRow(rowIndex) {
  fireEvent.scroll(getRefreshableList(), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });
  await flushUpdates();
}
