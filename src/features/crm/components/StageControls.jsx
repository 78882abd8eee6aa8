import { isOpenStage, isStageFinal, OPEN_STAGES } from '@parafa/domain/opportunities';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSave } from '../../../entities/saves/useSave';
import { useCurrentUser } from '../../../entities/users/useCurrentUser';
import { buildUpdate } from '../../../sync/changes';
import { useConfirmStage } from '../hooks/useConfirmStage';
import { getLastOpenStage } from '../pipeline';

/** For a user who may change the opportunity. */
export function StageControls({ opportunity }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const save = useSave();
  const confirmStage = useConfirmStage();

  async function changeStage(stage) {
    if (stage === opportunity.stage || !(await confirmStage(opportunity.stage, stage))) return;
    await save({
      label: opportunity.title,
      changes: [buildUpdate('opportunity', opportunity, { stage })],
    });
  }

  if (isStageFinal(user, opportunity)) {
    return <Notice tone="info" icon="lock-closed-outline" message={t('crm.closing.final')} />;
  }
  if (!isOpenStage(opportunity.stage)) {
    return (
      <Button
        label={t('crm.closing.reopen')}
        variant="secondary"
        icon="refresh-outline"
        onPress={() => changeStage(getLastOpenStage(opportunity))}
      />
    );
  }
  return (
    <>
      <SegmentedControl
        options={OPEN_STAGES.map(stage => ({ value: stage, label: t(`crm.stage.${stage}`) }))}
        value={opportunity.stage}
        onChange={changeStage}
      />
      <ButtonRow>
        <Button
          label={t('crm.stage.lost')}
          variant="dangerOutline"
          onPress={() => changeStage('lost')}
        />
        <Button
          label={t('crm.stage.won')}
          icon="trophy-outline"
          onPress={() => changeStage('won')}
        />
      </ButtonRow>
    </>
  );
}
