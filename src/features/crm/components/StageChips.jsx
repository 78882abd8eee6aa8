import { STAGES } from '@parafa/domain/opportunities';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';

/** A null `value` stands for every open stage. */
export function StageChips({ pipeline, value, onChange }) {
  const { t } = useTranslation();

  function getLabel(stage) {
    const count = pipeline.stages.find(summary => summary.stage === stage)?.count;
    return [t(`crm.stage.${stage}`), count].filter(Boolean).join(' ');
  }

  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('crm.pipeline.open')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {STAGES.map(stage => (
        <Chip
          key={stage}
          role="radio"
          label={getLabel(stage)}
          isSelected={value === stage}
          onPress={() => onChange(stage)}
        />
      ))}
    </ChipRow>
  );
}
