import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from './ActionSheet';
import { useConfirm } from './ConfirmProvider';
import { SearchSheet } from './SearchSheet';
import { Sheet } from './Sheet';
import { pressControl } from '../../../test/app/interactions';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../Button';
import { FilterChip } from '../FilterChip';

function OpenSheet({ component: Component, ...props }) {
  const [isOpen, setIsOpen] = useState(true);
  return <Component isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />;
}

function AskButton({ onAnswer }) {
  const confirm = useConfirm();
  const askQuestion = () => confirm({ title: 'Sure?', confirmLabel: 'Yes' }).then(onAnswer);
  return <Button label="Ask" onPress={askQuestion} />;
}

test('an action runs only after its sheet has closed', async () => {
  const actions = [{ icon: 'camera', title: 'Photo', onPress: jest.fn() }];
  const renderSheet = isOpen => (
    <ActionSheet isOpen={isOpen} onClose={() => {}} actions={actions} />
  );
  renderComponent(renderSheet(true));

  await pressControl('Photo');
  expect(actions[0].onPress).not.toHaveBeenCalled();

  screen.rerender(renderSheet(false));
  expect(actions[0].onPress).toHaveBeenCalledTimes(1);
});

test('a tap outside closes a sheet', async () => {
  renderComponent(<OpenSheet component={Sheet} title="Details" />);

  await pressControl('Close');

  expect(screen.queryByText('Details')).not.toBeOnTheScreen();
});

test('a search sheet reports the chosen item', async () => {
  const item = { id: 'a', name: 'Hotel Bałtyk' };
  const onSelect = jest.fn();
  renderComponent(
    <OpenSheet
      component={SearchSheet}
      query=""
      onQueryChange={() => {}}
      items={[item]}
      getRow={({ name }) => ({ title: name })}
      onSelect={onSelect}
    />,
  );

  fireEvent.press(await screen.findByText('Hotel Bałtyk'));

  expect(onSelect).toHaveBeenCalledWith(item);
});

test('a search sheet names its selected item as selected', async () => {
  renderComponent(
    <OpenSheet
      component={SearchSheet}
      query=""
      onQueryChange={() => {}}
      items={[{ id: 'a', name: 'Hotel Bałtyk' }]}
      getRow={({ name }) => ({ title: name })}
      selectedId="a"
    />,
  );

  expect(await screen.findByLabelText('Selected')).toBeOnTheScreen();
});

test('a filter chip adds a checked option to its value', async () => {
  const options = [
    { value: 'draft', label: 'Draft' },
    { value: 'approved', label: 'Approved' },
  ];
  const onChange = jest.fn();
  renderComponent(
    <FilterChip label="Status" options={options} value={['draft']} onChange={onChange} />,
  );

  await pressControl('Status · Draft');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Approved' }));

  expect(onChange).toHaveBeenCalledWith(['draft', 'approved']);
});

test.each([
  ['Yes', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s resolves a confirmation with %s', async (label, expected) => {
  const onAnswer = jest.fn();
  renderComponent(<AskButton onAnswer={onAnswer} />);

  await pressControl('Ask');
  await pressControl(label);

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
});

test('a confirmation works over an open sheet', async () => {
  const onAnswer = jest.fn();
  renderComponent(
    <OpenSheet component={Sheet}>
      <AskButton onAnswer={onAnswer} />
    </OpenSheet>,
  );

  await pressControl('Ask');
  await pressControl('Yes');

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
});

test('a double tap is confirmed once', async () => {
  const onAnswer = jest.fn();
  renderComponent(<AskButton onAnswer={onAnswer} />);

  await pressControl('Ask');
  await pressControl('Ask');
  await pressControl('Yes');

  await waitFor(() => expect(onAnswer.mock.calls).toEqual([[false], [true]]));
});
