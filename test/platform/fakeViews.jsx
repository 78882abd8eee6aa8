import { View } from 'react-native';

/** `fireEvent(view, 'error')` fails it. */
export function FakePdfView(props) {
  return <View testID="pdf-view" {...props} />;
}

/** Driven by `fireEvent(picker, 'confirm', date)` and `fireEvent(picker, 'cancel')`. */
export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
