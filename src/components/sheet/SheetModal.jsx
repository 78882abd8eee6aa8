import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DismissalObserver } from './DismissalObserver';
import { SheetPanel } from './SheetPanel';
import { NO_OUTLINE } from '../../theme/outline';
import { ThemeRoot } from '../../theme/ThemeProvider';

const TOP_GAP = 24;

const styles = StyleSheet.create({ closing: { pointerEvents: 'box-only' } });

export function SheetModal({ isOpen, onClose, onClosed, children, ...panelProps }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      aria-label={panelProps.title}
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <DismissalObserver onDismissed={onClosed} />
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeRoot>
          {/* While closing it absorbs taps, because the choice made in it has not been applied yet. */}
          <View
            className="flex-1 bg-scrim"
            style={isOpen ? undefined : styles.closing}
            onAccessibilityEscape={onClose}
          >
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
              <Pressable
                role="button"
                aria-label={t('common.close')}
                onPress={onClose}
                className={panelProps.isFullHeight ? '' : 'grow'}
                style={{ minHeight: top + TOP_GAP, ...NO_OUTLINE }}
              />
              <SheetPanel isOpen={isOpen} onClose={onClose} {...panelProps}>
                {children}
              </SheetPanel>
            </KeyboardAvoidingView>
          </View>
        </ThemeRoot>
      </GestureHandlerRootView>
    </Modal>
  );
}
