import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control with the accessible `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Presses the sheet's button where the screen under it has one of the same `name`. */
export async function pressSheetButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

/** A tab's name can end with its unread count. */
export function openTab(name) {
  return pressControl(typeof name === 'string' ? new RegExp(`^${name}(, \\d+)?$`) : name, 'tab');
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date or time picker of the control `name`, and confirms `date`. */
export async function pickDate(name, date) {
  await pressControl(name);
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', date);
}
