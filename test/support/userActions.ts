import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Completes pending database work, query notifications and renders. The fake clock stays. */
export async function waitUntilIdle() {
  // A render can start another query, so one pass is not sufficient.
  for (let passIndex = 0; passIndex < 3; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

export async function pressControl(role: string | RegExp, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function selectOption(name: Name) {
  return pressControl('radio', name);
}

/** React Navigation gives a tab the role `button` on iOS. */
export function openTab(name: Name) {
  return pressControl(/^(tab|button)$/, name);
}

export async function enterText(label: Name, text: string) {
  // On Android a Korean field title carries the same label as its input.
  const elements = await screen.findAllByLabelText(label);
  const inputs = elements.filter((element) => String(element.type) === 'TextInput');
  if (inputs.length !== 1) throw new Error(`${inputs.length} inputs match the label ${label}`);
  fireEvent.changeText(inputs[0], text);
  await waitUntilIdle();
}
