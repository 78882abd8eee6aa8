import { canDecideStep, getActiveStep } from '@parafa/domain/processes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import { TextLink } from '../../components/TextLink';
import { useCurrentUser } from '../users/useCurrentUser';
import { useUserNames } from '../users/useUserNames';

function DecisionBar({ step, caption, reassignAction, onDecide, onOpenSheet }) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const isApproval = step.kind === 'approval';
  const decision = isApproval ? 'approve' : 'complete';
  // Three buttons would wrap, and the bar would cover a quarter of a small screen.
  const isReassignLink = isApproval && isNarrowScreen;

  return (
    <ActionBar caption={caption}>
      <View className="-mb-2.5 -mt-3 w-full flex-row flex-wrap justify-around gap-x-3">
        {isReassignLink && <TextLink {...reassignAction} />}
        <TextLink
          label={t(`workflow.${decision}.withComment`)}
          icon="chatbubble-outline"
          onPress={() => onOpenSheet(decision)}
        />
      </View>
      {!isReassignLink && <Button {...reassignAction} variant="secondary" />}
      {isApproval && (
        <Button
          label={t('workflow.reject.action')}
          variant="dangerOutline"
          onPress={() => onOpenSheet('reject')}
        />
      )}
      <Button
        label={t(`workflow.${decision}.action`)}
        icon="checkmark"
        onPress={() => onDecide(decision)}
      />
    </ActionBar>
  );
}

export function StepButtons({ process, isTargetMissing, onDecide, onOpenSheet }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getUserName = useUserNames();
  const step = getActiveStep(process);
  const name = getUserName(step.assigneeId);
  const reassignAction = {
    label: t('workflow.reassign.action'),
    onPress: () => onOpenSheet('reassign'),
  };
  const reassignButton = <Button {...reassignAction} variant="secondary" />;

  if (!canDecideStep(user, step, process)) {
    return <ActionBar caption={t('workflow.ownRequest', { name })}>{reassignButton}</ActionBar>;
  }
  // The target's `updatedAt` is the base of an approval, so one given without it could miss a change.
  if (step.kind === 'approval' && isTargetMissing) {
    return <ActionBar caption={t('workflow.targetRequired')}>{reassignButton}</ActionBar>;
  }
  return (
    <DecisionBar
      step={step}
      caption={step.assigneeId !== user.id && t('workflow.actingFor', { name })}
      reassignAction={reassignAction}
      onDecide={onDecide}
      onOpenSheet={onOpenSheet}
    />
  );
}
