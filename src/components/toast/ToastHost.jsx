import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { SHADOWS } from '../../theme/shadows';
import { TONE_ICONS } from '../../theme/tones';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

/** Clears the tab bar and an action bar with its caption. */
const BOTTOM_OFFSET = 108;

function ToastMessage({ tone, message, action }) {
  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View
      className="min-h-14 w-[92%] max-w-[480px] flex-row items-center gap-2.5 rounded-card border border-border bg-raised py-1.5 pl-3 pr-4"
      style={{ boxShadow: SHADOWS.floating }}
    >
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={32} isRound />
      <Text variant="smallStrong" className="flex-1 py-1">
        {message}
      </Text>
      {action && <TextLink label={action.label} onPress={handleAction} />}
    </View>
  );
}

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG = {
  empty: () => null,
  message: ({ isVisible, props }) => (
    <View
      aria-hidden={!isVisible}
      className={`w-full items-center ${isVisible ? '' : 'opacity-0'}`}
    >
      <ToastMessage {...props} action={isVisible && props.action} />
    </View>
  ),
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // Without `type`, the library mounts its own 340 pt wide toast until the first message.
  return (
    <Toast
      config={TOAST_CONFIG}
      type="empty"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}
