import { screen } from '@testing-library/react-native';

import { GroupedList } from './GroupedList';
import { renderComponent } from '../../../test/renderComponent';
import { Text } from '../Text';

const renderName = ({ item }) => <Text>{item.name}</Text>;

test('renders only the changed row again', async () => {
  const renderItem = jest.fn(renderName);
  const createList = items => (
    <GroupedList sections={[{ key: 'all', items }]} renderItem={renderItem} />
  );
  const unchangedItem = { id: 'a', name: 'Offer' };
  const changedItem = { id: 'b', name: 'Annex' };
  renderComponent(createList([unchangedItem, { id: 'b', name: 'Lease' }]));
  await screen.findByText('Lease');
  renderItem.mockClear();

  screen.rerender(createList([unchangedItem, changedItem]));
  await screen.findByText('Annex');

  expect(renderItem.mock.calls).toEqual([[{ item: changedItem }]]);
});

test('shows the empty element when no section has items', async () => {
  renderComponent(
    <GroupedList
      sections={[{ key: 'today', title: 'Today', items: [] }]}
      renderItem={renderName}
      empty={<Text>Nothing here</Text>}
    />,
  );

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

function createNumberedList(rowCount) {
  const items = Array.from({ length: rowCount }, (_, id) => ({ id, name: `Row ${id}` }));
  return <GroupedList sections={[{ key: 'all', items }]} renderItem={renderName} />;
}

function findLayoutListener(element) {
  return element.props.onLayout ?? findLayoutListener(element.parent);
}

test('ignores the layout event of a row that the list no longer has', async () => {
  renderComponent(createNumberedList(5));
  const reportLayout = findLayoutListener(await screen.findByText('Row 4'));

  screen.rerender(createNumberedList(1));

  expect(() => reportLayout({ nativeEvent: { layout: { width: 400, height: 40 } } })).not.toThrow();
});
