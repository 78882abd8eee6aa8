import { SPREADSHEET_COLUMNS } from '@parafa/domain/spreadsheetColumns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { StackHeader } from '../../../components/layout/StackHeader';
import { Notice } from '../../../components/Notice';
import { RadioChips } from '../../../components/RadioChips';
import { useFileSources } from '../../../entities/attachments/useFileSources';
import { useIsOnline } from '../../../entities/records/useIsOnline';
import { OfflineNotice } from '../../../entities/saves/OfflineNotice';
import { ExpectedColumns } from '../components/ExpectedColumns';

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [kind, setKind] = useState('companies');
  const kindOptions = Object.keys(SPREADSHEET_COLUMNS).map(value => ({
    value,
    label: t(`imports.kinds.${value}.label`),
  }));
  // Any file can be picked, because Android's providers disagree on the MIME type of a CSV file.
  const { pickFiles } = useFileSources({
    isMultiple: false,
    onPick: ([file]) => navigation.navigate('ImportFile', { kind, file }),
  });

  return (
    <Screen>
      <StackHeader title={t('imports.title')} />
      <ScrollContent>
        <OfflineNotice message={t('imports.offline')} />
        <SectionHeading title={t('imports.question')} />
        <RadioChips
          label={t('imports.question')}
          options={kindOptions}
          value={kind}
          onChange={setKind}
          isWrapping
        />
        <SectionHeading
          title={t('imports.columns.expected')}
          hint={t('imports.columns.anyOrder')}
        />
        <ExpectedColumns kind={kind} />
        <Notice message={t(`imports.kinds.${kind}.note`)} />
      </ScrollContent>
      <ActionBar caption={t('imports.limits')}>
        <Button
          label={t('imports.chooseFile')}
          icon="document-outline"
          isDisabled={!isOnline}
          onPress={pickFiles}
        />
      </ActionBar>
    </Screen>
  );
}
