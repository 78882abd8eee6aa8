import { Platform } from 'react-native';

import { DateTimeDialog } from './DateTimeDialog';
import { DateTimeSheet } from './DateTimeSheet';

export const DateTimePicker = Platform.OS === 'android' ? DateTimeDialog : DateTimeSheet;
