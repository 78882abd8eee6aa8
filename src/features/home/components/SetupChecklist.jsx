import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useSetupChecklist } from '../hooks/useSetupChecklist';

export function SetupChecklist() {
  const { t } = useTranslation();
  const { isVisible, items, doneCount, dismissChecklist } = useSetupChecklist();
  if (!isVisible) return null;

  const progressLabel = t('admin.checklist.progress', { doneCount, itemCount: items.length });
  return (
    <RowGroup>
      <View className="gap-2.5 p-3.5">
        <View className="-mr-2 flex-row items-center">
          <View className="flex-1 gap-px">
            <Text variant="heading" role="heading">
              {t('admin.checklist.title')}
            </Text>
            <Text variant="small" color="muted">
              {progressLabel}
            </Text>
          </View>
          <IconButton
            icon="close"
            color="muted"
            label={t('admin.checklist.dismiss')}
            isPlain
            onPress={dismissChecklist}
          />
        </View>
        <ProgressBar progress={doneCount / items.length} label={progressLabel} />
      </View>
      {items.map(({ key, icon, isDone, onPress }) => (
        <ListRow
          key={key}
          leading={
            <IconTile
              icon={isDone ? 'checkmark' : icon}
              tone={isDone ? 'success' : 'accent'}
              isRound
            />
          }
          title={t(`admin.checklist.${key}.title`)}
          titleColor={isDone ? 'muted' : 'text'}
          subtitle={isDone ? t('common.done') : t(`admin.checklist.${key}.hint`)}
          hasChevron
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}
