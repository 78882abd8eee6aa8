import { checkMinAmount } from '@parafa/domain/thresholds';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { joinParts } from '../../../components/joinParts';
import { Text } from '../../../components/Text';
import { StepKindBadge } from '../../../entities/processes/StepKindBadge';
import { useThresholdLabels } from '../../../entities/processes/useThresholdLabels';
import { SHADOWS } from '../../../theme/shadows';
import { useAssigneeName } from '../hooks/useAssigneeName';

const INDEX_OFFSETS = { moveUp: -1, moveDown: 1 };

export function StepCard({ step, index, stepCount, error, isDragged, onDrag, onMove, onPress }) {
  const { t } = useTranslation();
  const name = useAssigneeName(step);
  const assigneeLabel =
    step.assigneeRole === 'approver' ? t('templates.step.managerOrElse', { name }) : name;
  const threshold = useThresholdLabels().describeThreshold(step);
  // Shown at once, because a drag or a removal can make this step the first.
  const thresholdErrorCode = checkMinAmount(step.minAmount, index);
  const moveActions = [index > 0 && 'moveUp', index < stepCount - 1 && 'moveDown']
    .filter(Boolean)
    .map(action => ({ name: action, label: t(`templates.step.${action}`) }));

  return (
    <View className="px-4 pb-2.5">
      <Field error={thresholdErrorCode ? { type: thresholdErrorCode } : error}>
        <View
          className="flex-row rounded-card border border-border bg-surface"
          style={isDragged && { boxShadow: SHADOWS.floating }}
        >
          <Pressable
            role="button"
            accessibilityActions={moveActions}
            onAccessibilityAction={({ nativeEvent }) =>
              onMove(index + INDEX_OFFSETS[nativeEvent.actionName])
            }
            onPress={onPress}
            onLongPress={onDrag}
            className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 active:opacity-60"
          >
            <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-neutral-soft">
              <Text variant="caption" color="muted" isTabular>
                {index + 1}
              </Text>
            </View>
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
                <Text variant="bodyStrong" numberOfLines={2} className="shrink">
                  {step.name}
                </Text>
                <StepKindBadge kind={step.kind} />
              </View>
              <Text variant="small" color="muted">
                {joinParts([assigneeLabel, t('workflow.start.dueDays', { count: step.dueDays })])}
              </Text>
              {threshold && (
                <Text variant="smallStrong" color="warning">
                  {threshold}
                </Text>
              )}
            </View>
          </Pressable>
          {/* A screen reader reorders with the card's actions instead. */}
          <Pressable aria-hidden onPressIn={onDrag} className="w-11 items-center justify-center">
            <Icon name="reorder-three-outline" size={22} color="muted" />
          </Pressable>
        </View>
      </Field>
    </View>
  );
}
