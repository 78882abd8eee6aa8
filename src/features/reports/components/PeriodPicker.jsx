import { REPORT_PRESETS } from '@parafa/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomPeriodSheet } from './CustomPeriodSheet';
import { Chip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';

const CUSTOM = 'custom';

/** `value` is `{ preset }` or `{ from, to }`. `resolvedPeriod` has a preset's dates, once the server gave them. */
export function PeriodPicker({ value, resolvedPeriod, onChange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const [openSheet, setOpenSheet] = useState(null);
  const choice = value.preset ?? CUSTOM;
  const period = value.preset ? resolvedPeriod : value;
  const closeSheet = () => setOpenSheet(null);

  return (
    <View className="-my-[5px] flex-row flex-wrap items-center justify-between gap-x-3">
      <Chip
        label={t(`periods.${choice}`)}
        icon="calendar-outline"
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet('presets')}
      />
      {period && (
        <Text variant="small" color="muted" className="py-[5px]">
          {formatDateRange(period)}
        </Text>
      )}
      <OptionSheet
        isOpen={openSheet === 'presets'}
        onClose={closeSheet}
        title={t('periods.title')}
        options={[...REPORT_PRESETS, CUSTOM].map(key => ({
          value: key,
          label: t(`periods.${key}`),
        }))}
        value={choice}
        onChange={preset => (preset === CUSTOM ? setOpenSheet(CUSTOM) : onChange({ preset }))}
      />
      <CustomPeriodSheet
        isOpen={openSheet === CUSTOM}
        onClose={closeSheet}
        period={period}
        onChange={onChange}
      />
    </View>
  );
}
