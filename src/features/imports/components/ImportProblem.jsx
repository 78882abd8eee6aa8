import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MatchedColumns } from './MatchedColumns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { EmptyState } from '../../../components/states/EmptyState';
import { getFieldLabel } from '../columnLabels';

const RETRYABLE_CODES = ['connection_required', 'request_failed', 'storage_full'];

function describeState(t, importState, goBack) {
  const { problem, errorMessage, isDryRun, previewAgain, readAsWindows1250 } = importState;
  if (problem.code === 'not_utf8') {
    return {
      icon: 'language-outline',
      title: t('imports.encoding.title'),
      message: t('imports.encoding.message'),
      action: { label: t('imports.encoding.action'), onPress: readAsWindows1250 },
    };
  }
  if (RETRYABLE_CODES.includes(problem.code)) {
    const isInterrupted = !isDryRun && problem.code !== 'connection_required';
    return {
      icon: 'cloud-offline-outline',
      title: t(isInterrupted ? 'imports.interrupted.title' : 'imports.notSent'),
      message: isInterrupted ? `${errorMessage} ${t('imports.interrupted.message')}` : errorMessage,
      action: { label: t('common.retry'), onPress: previewAgain },
    };
  }
  return {
    icon: 'alert',
    tone: 'danger',
    title: t('imports.rejected'),
    message: t(`imports.fileErrors.${problem.code}`, {
      row: problem.row,
      defaultValue: errorMessage,
    }),
    action: { label: t('imports.chooseAnother'), onPress: goBack },
  };
}

export function ImportProblem({ kind, importState }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { problem, mapColumn } = importState;

  if (problem.code !== 'missing_column') {
    return (
      <ScrollContent>
        <EmptyState tone="warning" {...describeState(t, importState, () => navigation.goBack())} />
      </ScrollContent>
    );
  }
  const labels = problem.errors.map(({ field }) => getFieldLabel(i18n.language, kind, field));
  return (
    <ScrollContent>
      <Notice
        tone="danger"
        title={t('imports.columns.missing', { count: labels.length, names: labels.join(', ') })}
        message={t('imports.columns.missingHint')}
      />
      <MatchedColumns kind={kind} layout={problem} onChange={mapColumn} />
    </ScrollContent>
  );
}
