import { STAGES } from '@parafa/domain/opportunities';
import { useTranslation } from 'react-i18next';

import { RadioChips } from '../../../components/RadioChips';

/** A null `value` stands for every open stage. */
export function StageChips({ pipeline, value, onChange }) {
  const { t } = useTranslation();

  function getLabel(stage) {
    const count = pipeline.stages.find(summary => summary.stage === stage)?.count;
    return [t(`crm.stage.${stage}`), count].filter(Boolean).join(' ');
  }

  return (
    <RadioChips
      label={t('crm.field.stage')}
      options={[
        { value: null, label: t('crm.pipeline.open') },
        ...STAGES.map(stage => ({ value: stage, label: getLabel(stage) })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
