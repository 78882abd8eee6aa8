import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDelegatedOpenTasks, selectMyOpenTasks } from './taskSelectors';
import { Chip, ChipRow } from '../../components/Chip';
import { joinParts } from '../../components/joinParts';

export function TaskViewChips({ view, onChange }) {
  const { t } = useTranslation();
  const openCounts = {
    mine: useSelector(selectMyOpenTasks).length,
    delegated: useSelector(selectDelegatedOpenTasks).length,
  };
  const isShowingDone = view.status === 'done';

  return (
    <View className="px-4 pb-3">
      <ChipRow>
        {Object.entries(openCounts).map(([scope, count]) => (
          <Chip
            key={scope}
            role="radio"
            label={joinParts([t(`tasks.view.${scope}`), !isShowingDone && count])}
            isSelected={view.scope === scope}
            onPress={() => onChange({ ...view, scope })}
          />
        ))}
        <Chip
          role="checkbox"
          label={t('tasks.view.done')}
          icon={isShowingDone ? 'checkmark' : undefined}
          isSelected={isShowingDone}
          onPress={() => onChange({ ...view, status: isShowingDone ? 'open' : 'done' })}
        />
      </ChipRow>
    </View>
  );
}
