import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from './Badge';
import { IconTile } from './IconTile';
import { useIsNarrowScreen } from './layout/useIsNarrowScreen';
import { Text } from './Text';

/** Two fit on each line of a `CounterGrid`. */
export function CounterTile({ label, count, lateCount = 0, icon, tone, onPress }) {
  const { t } = useTranslation();
  const lateLabel = lateCount > 0 ? t('common.lateCount', { count: lateCount }) : null;
  const lateBadge = lateLabel && <Badge label={lateLabel} tone="overdue" />;
  const isNarrow = useIsNarrowScreen();
  return (
    <Pressable
      role="button"
      aria-label={[`${label}: ${count}`, lateLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`grow basis-[40%] gap-1 rounded-card border border-border bg-surface px-3.5 py-3 active:opacity-70 ${isNarrow ? '' : 'justify-between'}`}
    >
      <View className="flex-row items-start gap-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="display" isTabular>
            {count}
          </Text>
          {!isNarrow && lateBadge}
        </View>
        <IconTile icon={icon} tone={tone} size={30} isRound />
      </View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {isNarrow && lateBadge && <View className="items-start">{lateBadge}</View>}
    </Pressable>
  );
}

export function CounterGrid({ children }) {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
