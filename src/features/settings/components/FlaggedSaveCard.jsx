import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { InputSummary } from './InputSummary';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useSync } from '../../../session/SessionContext';
import { describeChanges } from '../descriptions/describeChanges';
import { useConfirmedRemoval } from '../hooks/useConfirmedRemoval';

export function FlaggedSaveCard({ save }) {
  const { t } = useTranslation();
  const sync = useSync();
  const canRetry = useSelector(({ syncStatus }) => syncStatus.isOnline && !syncStatus.isSyncing);
  const discardSave = useConfirmedRemoval('discarding', sync.discardPendingSave);
  const isServerFull = save.changes.some(change => change.isServerFull);

  return (
    <Card className="gap-2.5">
      <View accessible className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="bodyStrong" className="shrink">
            {save.label}
          </Text>
          <Badge
            tone="danger"
            label={t('settings.flagged.attemptCount', { count: save.attempts })}
          />
        </View>
        <Text variant="small" color="muted">
          {describeChanges(t, save.changes)}
        </Text>
        <Text variant="small" color="muted">
          {t(isServerFull ? 'settings.flagged.serverFull' : 'settings.flagged.message')}
        </Text>
      </View>
      <InputSummary changes={save.changes} />
      <ChipRow isWrapping>
        <Chip
          label={t('common.retry')}
          isSelected
          isDisabled={!canRetry}
          onPress={() => sync.syncNow()}
        />
        <Chip label={t('settings.discarding.action')} onPress={() => discardSave(save)} />
      </ChipRow>
    </Card>
  );
}
