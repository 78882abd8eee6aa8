import { fireEvent, screen } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';

import { DateField } from './DateField';
import { DateTimeField } from './DateTimeField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';
import { pressControl } from '../../../test/app/interactions';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../Button';
import { Text } from '../Text';

const getValue = () => screen.getByTestId('value').props.children;

function TestForm({ component: Component, initialValue = null, errors, ...props }) {
  const { control } = useForm({ defaultValues: { value: initialValue }, errors });
  const value = useWatch({ control, name: 'value' });
  return (
    <>
      <Component control={control} name="value" label="Due" {...props} />
      <Text testID="value">{value}</Text>
    </>
  );
}

function createPickerPlatform(pickedDate) {
  return {
    DateTimePicker: ({ onConfirm }) => (
      <Button label="Pick" onPress={() => onConfirm(pickedDate)} />
    ),
  };
}

test('a text field stores what is typed', () => {
  renderComponent(<TestForm component={TextField} />);

  fireEvent.changeText(screen.getByLabelText('Due'), 'Zażółć');

  expect(getValue()).toBe('Zażółć');
});

test('a field with an error shows an alert', async () => {
  renderComponent(<TestForm component={TextField} errors={{ value: { type: 'required' } }} />);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

test('a select field stores the chosen option', async () => {
  renderComponent(
    <TestForm component={SelectField} options={[{ value: 'soon', label: 'Soon' }]} />,
  );

  await pressControl('Due');
  fireEvent.press(screen.getByRole('radio', { name: 'Soon' }));

  expect(getValue()).toBe('soon');
});

test('a date field stores the local calendar date', async () => {
  renderComponent(
    <TestForm component={DateField} />,
    createPickerPlatform(new Date(2027, 2, 1, 23, 30)),
  );

  await pressControl('Due');
  await pressControl('Pick');

  expect(getValue()).toBe('2027-03-01');
});

test('clearing a date field stores null', async () => {
  renderComponent(<TestForm component={DateField} initialValue="2027-03-01" isClearable />);

  await pressControl('Clear: Due');

  expect(getValue()).toBeNull();
});

test('a date and time field keeps its time when the date changes', async () => {
  const initialValue = new Date(2027, 0, 12, 10, 30).toISOString();
  renderComponent(
    <TestForm component={DateTimeField} initialValue={initialValue} />,
    createPickerPlatform(new Date(2027, 2, 1)),
  );

  await pressControl('Due: Date');
  await pressControl('Pick');

  expect(getValue()).toBe(new Date(2027, 2, 1, 10, 30).toISOString());
});
