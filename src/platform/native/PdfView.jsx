import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const STYLE = { flex: 1, backgroundColor: 'transparent' };

export function PdfView({ uri, onError }) {
  // react-native-pdf would download a remote URI itself, outside the API client.
  if (!uri.startsWith('file://')) throw new TypeError(`uri=${uri} must be a file URI`);

  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      style={STYLE}
      onError={onError}
    />
  );
}
