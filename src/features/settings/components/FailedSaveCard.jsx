import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InputSummary } from './InputSummary';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { joinParts } from '../../../components/joinParts';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast/showToast';
import {
  describeFailure,
  describeProblem,
  toStorageProblem,
} from '../../../entities/saves/describeFailure';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSession } from '../../../session/SessionContext';
import { isDependencyFailure } from '../../../sync/queueRules';
import { describeCause } from '../descriptions/describeCause';
import { describeChanges } from '../descriptions/describeChanges';
import { useConfirmedRemoval } from '../hooks/useConfirmedRemoval';
import { useDescription } from '../hooks/useDescription';
import { findFailedSaveRoute } from '../saveRoutes';

export function FailedSaveCard({ save }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync, userId } = useSession();
  const { formatRelativeDateTime } = useFormatters();
  const dismissSave = useConfirmedRemoval('dismissal', sync.dismissFailedSave);
  const { changes, form, problem } = save;
  const recordRoute = findFailedSaveRoute(save);
  const cause = useDescription(describeCause, { changes, problem, userId });

  const reopenForm = () =>
    navigation.navigate(form.routeName, { ...form.params, failedSaveId: save.id });

  const retrySave = () =>
    sync
      .retryFailedSave(save.id)
      .catch(error =>
        showToast({ tone: 'danger', message: describeProblem(t, toStorageProblem(error)) }),
      );

  return (
    <Card className="gap-2.5">
      <View accessible className="gap-0.5">
        <Text variant="bodyStrong">{describeFailure(t, save)}</Text>
        <Text variant="small" color="muted">
          {joinParts([describeChanges(t, changes), formatRelativeDateTime(changes[0].createdAt)])}
        </Text>
        <Text variant="small" color="danger">
          {cause}
        </Text>
      </View>
      <InputSummary changes={changes} />
      <ChipRow isWrapping>
        {recordRoute && (
          <Chip
            label={t('settings.failed.openRecord')}
            isSelected
            onPress={() => navigation.navigate(...recordRoute)}
          />
        )}
        {form && (
          <Chip
            label={t('settings.failed.reopenForm')}
            isSelected={!recordRoute}
            onPress={reopenForm}
          />
        )}
        {isDependencyFailure(save) && <Chip label={t('common.retry')} onPress={retrySave} />}
        <Chip label={t('settings.dismissal.action')} onPress={() => dismissSave(save)} />
      </ChipRow>
    </Card>
  );
}
