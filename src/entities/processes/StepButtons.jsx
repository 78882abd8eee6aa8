import { canDecideStep, getActiveStep } from '@parafa/domain/processes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { TextLink } from '../../components/TextLink';
import { useCurrentUser } from '../users/useCurrentUser';
import { useUserNames } from '../users/useUserNames';

export function StepButtons({ process, isTargetMissing, onDecide, onOpenSheet }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getUserName = useUserNames();
  const step = getActiveStep(process);
  const decision = step.kind === 'approval' ? 'approve' : 'complete';
  const name = getUserName(step.assigneeId);
  const reassignButton = (
    <Button
      label={t('workflow.reassign.action')}
      variant="secondary"
      onPress={() => onOpenSheet('reassign')}
    />
  );

  if (!canDecideStep(user, step, process)) {
    return <ActionBar caption={t('workflow.ownRequest', { name })}>{reassignButton}</ActionBar>;
  }
  // The target's `updatedAt` is the base of an approval, so one given without it could miss a change.
  if (step.kind === 'approval' && isTargetMissing) {
    return <ActionBar caption={t('workflow.targetRequired')}>{reassignButton}</ActionBar>;
  }
  return (
    <ActionBar caption={step.assigneeId !== user.id && t('workflow.actingFor', { name })}>
      <View className="-mb-2.5 -mt-3 w-full items-center">
        <TextLink
          label={t(`workflow.${decision}.withComment`)}
          icon="chatbubble-outline"
          onPress={() => onOpenSheet(decision)}
        />
      </View>
      {reassignButton}
      {step.kind === 'approval' && (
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
