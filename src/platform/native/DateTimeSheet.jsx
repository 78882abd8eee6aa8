import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, PlatformColor, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The iOS picker is a bare control, so this adds the sheet and its buttons. */
export function DateTimeSheet({ mode, value, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.toolbar}>
            <Button title={t('common.cancel')} onPress={onCancel} />
            <Button title={t('common.done')} onPress={() => onConfirm(selectedValue)} />
          </View>
          <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedValue}
            locale={i18n.language}
            style={styles.picker}
            onValueChange={(_event, date) => setSelectedValue(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  sheet: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: 12 },
  picker: { alignSelf: 'center' },
});
