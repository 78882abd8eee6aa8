import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CounterTile } from '../../../components/CounterTile';
import { selectAwaitingProcesses } from '../../../entities/processes/processSelectors';

export function DocumentsCounter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const processes = useSelector(selectAwaitingProcesses);

  return (
    <CounterTile
      label={t('home.counter.documents')}
      count={processes.filter(process => process.targetType === 'document').length}
      icon="document-text-outline"
      tone="warning"
      onPress={() => navigation.navigate('Documents', { filter: 'awaitingMe' })}
    />
  );
}
