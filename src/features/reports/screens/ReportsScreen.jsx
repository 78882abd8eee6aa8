import { DEFAULT_REPORT_PRESET } from '@parafa/domain/reports';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useServerPages } from '../../../entities/records/useServerPages';
import { PeriodPicker } from '../components/PeriodPicker';
import { ReportContent } from '../components/ReportContent';
import { REPORT_KINDS } from '../reportKinds';

export function ReportsScreen() {
  const { t } = useTranslation();
  const [reportKey, setReportKey] = useState('spending');
  const [period, setPeriod] = useState({ preset: DEFAULT_REPORT_PRESET });
  const request = useServerPages(REPORT_KINDS[reportKey].path, {
    params: period,
    isEnabled: useIsFocused(),
  });
  const options = Object.keys(REPORT_KINDS).map(value => ({
    value,
    label: t(`reports.${value}.title`),
  }));

  return (
    <Screen>
      <StackHeader title={t('reports.title')} />
      <ScrollContent onRefresh={request.reload}>
        <SegmentedControl options={options} value={reportKey} onChange={setReportKey} />
        <PeriodPicker
          value={period}
          resolvedPeriod={request.pages[0]?.period}
          onChange={setPeriod}
        />
        <ReportContent reportKey={reportKey} request={request} />
      </ScrollContent>
    </Screen>
  );
}
