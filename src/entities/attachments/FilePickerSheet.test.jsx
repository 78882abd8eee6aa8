import { screen } from '@testing-library/react-native';

import { FilePickerSheet } from './FilePickerSheet';
import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import { renderComponent } from '../../../test/renderComponent';

test('opens the camera without the list of sources when isCameraFirst is set', async () => {
  renderComponent(
    <FilePickerSheet isOpen isCameraFirst onClose={jest.fn()} onPick={jest.fn()} />,
    createTestPlatform(),
  );

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a file')).not.toBeOnTheScreen();
});
