import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DateTimeDialog } from './DateTimeDialog';
import { createI18n } from '../../i18n/createI18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function Providers({ children }) {
  return <I18nextProvider i18n={createI18n('en')}>{children}</I18nextProvider>;
}

function createProps() {
  return {
    mode: 'date',
    value: new Date(2027, 0, 12),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

test('confirms the selected date', () => {
  const props = createProps();
  render(<DateTimeDialog {...props} />, { wrapper: Providers });
  const [options] = DateTimePickerAndroid.open.mock.lastCall;

  options.onValueChange({}, new Date(2027, 2, 1));

  expect(props.onConfirm).toHaveBeenCalledWith(new Date(2027, 2, 1));
});

test('cancels when the dialog is dismissed', () => {
  const props = createProps();
  render(<DateTimeDialog {...props} />, { wrapper: Providers });
  const [options] = DateTimePickerAndroid.open.mock.lastCall;

  options.onDismiss();

  expect(props.onCancel).toHaveBeenCalled();
});

test('does not reopen on a render with new callbacks', () => {
  render(<DateTimeDialog {...createProps()} />, { wrapper: Providers });

  screen.rerender(<DateTimeDialog {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(<DateTimeDialog {...createProps()} />, { wrapper: Providers });

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
