import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DateTimeSheet } from './DateTimeSheet';
import { createI18n } from '../../i18n/createI18n';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const SELECTED_DATE = new Date(2027, 2, 1);

function renderWithSelection() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <DateTimeSheet mode="date" value={new Date(2027, 0, 12)} {...callbacks} />
    </I18nextProvider>,
  );
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, SELECTED_DATE);
  return callbacks;
}

test('confirms the selected date', () => {
  const { onConfirm } = renderWithSelection();

  fireEvent.press(screen.getByRole('button', { name: /done/i }));

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('discards the selection on cancel', () => {
  const { onConfirm, onCancel } = renderWithSelection();

  fireEvent.press(screen.getByRole('button', { name: /cancel/i }));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
