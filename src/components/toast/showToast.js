import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 7000;

/**
 * @param {{ tone?: 'success' | 'info' | 'warning' | 'danger', message: string,
 *   action?: { label: string, onPress: () => void } }} toast
 */
export function showToast({ tone = 'success', message, action }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    visibilityTime: action || tone === 'danger' ? EXTENDED_DURATION_MS : DURATION_MS,
    props: { tone, message, action },
  });
}
