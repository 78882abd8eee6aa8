import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { FilePickerSheet } from './FilePickerSheet';
import { pressControl } from '../../../test/app/interactions';
import { createTestPlatform } from '../../../test/platform/createTestPlatform';
import { renderComponent } from '../../../test/renderComponent';

const PDF_FILE = {
  fileName: 'Faktura.pdf',
  mimeType: 'application/pdf',
  bytes: Buffer.from('%PDF'),
};
const OVERSIZED_FILE = {
  fileName: 'Skan.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 26 * 1024 ** 2,
};

function OpenFilePicker(props) {
  const [isOpen, setIsOpen] = useState(true);
  return <FilePickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} isMultiple {...props} />;
}

function openFilePicker(props) {
  const platform = createTestPlatform();
  const onPick = jest.fn();
  renderComponent(<OpenFilePicker onPick={onPick} {...props} />, platform);

  async function waitForPickedFiles() {
    await waitFor(() => expect(onPick).toHaveBeenCalled());
    return onPick.mock.calls[0][0];
  }
  return { ...platform, waitForPickedFiles };
}

test('opens the camera without the list of sources when isCameraFirst is set', async () => {
  openFilePicker({ isCameraFirst: true });

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a file')).not.toBeOnTheScreen();
});

test('downscales a camera photo', async () => {
  const { images, waitForPickedFiles } = openFilePicker();

  await pressControl(/Take a photo/);
  const shutter = await screen.findByRole('button', { name: 'Take the photo', disabled: false });
  await act(async () => fireEvent.press(shutter));
  await pressControl('Use photo');

  expect(await waitForPickedFiles()).toMatchObject([{ mimeType: 'image/jpeg' }]);
  expect(images.downscaledFiles).toHaveLength(1);
});

test('offers the file picker when the camera is denied', async () => {
  const { camera } = openFilePicker();
  camera.setPermission(false);

  await pressControl(/Take a photo/);

  await screen.findByText(/Parafa can’t use the camera/);
  expect(screen.getByRole('button', { name: /Choose a file/ })).toBeOnTheScreen();
});

test('opens the system settings on request when the camera is denied', async () => {
  const { camera, system } = openFilePicker();
  camera.setPermission(false);

  await pressControl(/Take a photo/);
  await pressControl(/Open settings/);

  await waitFor(() => expect(system.openSettingsCount).toBe(1));
});

test('passes a chosen file on unchanged', async () => {
  const { pickers, files, waitForPickedFiles } = openFilePicker();
  const file = files.createCacheFile(PDF_FILE);
  pickers.setNextFiles([file]);

  await pressControl(/Choose a file/);

  expect(await waitForPickedFiles()).toMatchObject([file]);
});

test('names a file that is too large', async () => {
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { pickers } = openFilePicker();
  pickers.setNextFiles([OVERSIZED_FILE]);

  await pressControl(/Choose a file/);

  await waitFor(() =>
    expect(announceMessage).toHaveBeenCalledWith(
      'Skan.pdf wasn’t added. A file can be up to 25 MB.',
    ),
  );
});

test('passes on the files that were chosen with one that is too large', async () => {
  const { pickers, files, waitForPickedFiles } = openFilePicker();
  pickers.setNextFiles([OVERSIZED_FILE, files.createCacheFile(PDF_FILE)]);

  await pressControl(/Choose a file/);

  expect(await waitForPickedFiles()).toMatchObject([{ fileName: 'Faktura.pdf' }]);
});
