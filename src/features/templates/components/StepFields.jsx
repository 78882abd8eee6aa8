import { STEP_KINDS } from '@parafa/domain/templates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThresholdField } from './ThresholdField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { UserField } from '../../../entities/users/UserField';
import { useAssigneeName } from '../hooks/useAssigneeName';
import { NAMED_USER, toStep } from '../stepValues';

const ASSIGNEES = ['approver', 'admin', 'employee', NAMED_USER];

export function StepFields({ control, stepCount }) {
  const { t } = useTranslation();
  const step = toStep(useWatch({ control }));
  const assigneeName = useAssigneeName(step);
  const kindOptions = STEP_KINDS.map(value => ({ value, label: t(`workflow.kind.${value}`) }));
  const assigneeOptions = ASSIGNEES.map(value => ({
    value,
    label: t(`templates.assignee.${value}.label`),
    subtitle: t(`templates.assignee.${value}.hint`),
  }));
  const indexOptions = Array.from({ length: stepCount }, (_, index) => ({
    value: index,
    label: String(index + 1),
  }));

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('templates.step.name')}
        placeholder={t('templates.step.namePlaceholder')}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t('templates.step.kind')}
        hint={t(`templates.step.kindHint.${step.kind}`)}
        options={kindOptions}
      />
      <SelectField
        control={control}
        name="assignee"
        label={t('templates.step.assignee')}
        hint={
          step.assigneeRole &&
          t(`templates.assignee.${step.assigneeRole}.result`, { name: assigneeName })
        }
        options={assigneeOptions}
      />
      {!step.assigneeRole && (
        <UserField control={control} name="assigneeUserId" label={t('templates.step.user')} />
      )}
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <TextField
            control={control}
            name="dueDays"
            label={t('templates.step.dueDays')}
            keyboardType="number-pad"
          />
        </View>
        {stepCount > 1 && (
          <View className="flex-1">
            <SelectField
              control={control}
              name="index"
              label={t('templates.step.position')}
              options={indexOptions}
            />
          </View>
        )}
      </View>
      <ThresholdField control={control} />
      <TextField
        control={control}
        name="instructions"
        label={t('templates.step.instructions')}
        placeholder={t('templates.step.instructionsPlaceholder')}
        multiline
      />
    </>
  );
}
