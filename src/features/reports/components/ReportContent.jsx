import { isAdmin } from '@parafa/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReportStatus } from './ReportStatus';
import { DetailSkeleton } from '../../../components/states/DetailSkeleton';
import { EmptyState } from '../../../components/states/EmptyState';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { REPORT_KINDS } from '../reportKinds';

/** `request` comes from `useServerPages`. */
export function ReportContent({ reportKey, request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = t(isAdmin(useCurrentUser()) ? 'reports.scope.company' : 'reports.scope.team');
  const { Report, appearance, isEmpty } = REPORT_KINDS[reportKey];
  const [report] = request.pages;
  if (!report) return <ReportStatus request={request} skeleton={<DetailSkeleton />} />;

  function openRows(title, params) {
    navigation.navigate('ReportRows', { reportKey, title, query: { ...report.period, ...params } });
  }

  return (
    <>
      <ReportStatus request={request} />
      {isEmpty(report) ? (
        <EmptyState
          {...appearance}
          title={t(`reports.${reportKey}.empty`)}
          message={t('reports.chooseOtherPeriod')}
        />
      ) : (
        <Report report={report} onOpenRows={openRows} />
      )}
      <Text variant="small" color="muted">
        {`${t(`reports.${reportKey}.footnote`)} ${scope}`}
      </Text>
    </>
  );
}
