import { DEFAULT_REPORT_PRESET } from '@parafa/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { PeriodPicker } from '../components/PeriodPicker';
import { ReportContent } from '../components/ReportContent';
import { useReportPages } from '../hooks/useReportPages';
import { REPORT_KINDS } from '../reportKinds';

export function ReportsScreen() {
  const { t } = useTranslation();
  const [reportKey, setReportKey] = useState('spending');
  const [period, setPeriod] = useState({ preset: DEFAULT_REPORT_PRESET });
  const request = useReportPages(REPORT_KINDS[reportKey].path, period);
  const options = Object.keys(REPORT_KINDS).map(value => ({
    value,
    label: t(`reports.${value}.title`),
  }));

  return (
    <Screen>
      <StackHeader title={t('reports.title')} />
      <ScrollContent onRefresh={request.refresh}>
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
