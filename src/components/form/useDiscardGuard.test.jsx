import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import { useDiscardGuard } from './useDiscardGuard';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../Button';
import { FormScreen } from '../layout/FormScreen';

const Stack = createNativeStackNavigator();

const pressButton = name => userEvent.press(screen.getByRole('button', { name }));

function EditedForm({ navigation }) {
  const { allowLeave } = useDiscardGuard(true);

  function saveForm() {
    allowLeave();
    navigation.goBack();
  }

  return <FormScreen title="Edit" actions={<Button label="Save" onPress={saveForm} />} />;
}

function renderEditedForm() {
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={EditedForm} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('stays on the form when the user keeps editing', async () => {
  renderEditedForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Edit')).toBeOnTheScreen();
});

test('leaves the form when the user discards the input', async () => {
  renderEditedForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
});

test('leaves without a question after allowLeave', async () => {
  renderEditedForm();

  await pressButton('Save');

  expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
});
