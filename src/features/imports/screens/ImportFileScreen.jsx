import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ImportPreview } from '../components/ImportPreview';
import { ImportProblem } from '../components/ImportProblem';
import { ImportProgress } from '../components/ImportProgress';
import { ImportReport } from '../components/ImportReport';
import { useImport } from '../hooks/useImport';
import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation';

export function ImportFileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind, file } = route.params;
  const { fileName } = file;
  const importState = useImport({ kind, file });
  const { progress, problem, result, isImported, isDryRun } = importState;
  useLeaveConfirmation(Boolean(progress) && !isDryRun);

  function renderContent() {
    if (progress) return <ImportProgress fileName={fileName} progress={progress} />;
    if (problem) return <ImportProblem kind={kind} importState={importState} />;
    if (!result) return null;
    if (!isImported) {
      return <ImportPreview kind={kind} fileName={fileName} importState={importState} />;
    }
    return (
      <>
        <ImportReport kind={kind} fileName={fileName} result={result} isImported />
        <ActionBar>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title={t(`imports.kinds.${kind}.title`)} />
      {renderContent()}
    </Screen>
  );
}
