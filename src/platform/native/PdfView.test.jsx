import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('shows a local file', () => {
  const onError = jest.fn();

  render(<PdfView uri="file:///a.pdf" onError={onError} />);

  expect(screen.UNSAFE_getByType(Pdf).props).toMatchObject({
    source: { uri: 'file:///a.pdf' },
    trustAllCerts: false,
    onError,
  });
});

test('rejects a remote URI', () => {
  expect(() => render(<PdfView uri="https://parafa.example/a.pdf" />)).toThrow(
    'must be a file URI',
  );
});
