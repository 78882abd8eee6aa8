import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DashedButton } from '../../../components/DashedButton';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { ProcessHistory } from '../../../entities/processes/ProcessHistory';
import { StartProcessSheet } from '../../../entities/processes/StartProcessSheet';

export function OpportunityWorkflow({ opportunity, processes, canStart }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {(canStart || processes.length > 0) && <SectionHeading title={t('navigation.workflow')} />}
      <ProcessHistory processes={processes} />
      {canStart && (
        <DashedButton
          label={t('crm.opportunity.startWorkflow')}
          icon="play-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <StartProcessSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        targetType="opportunity"
        target={opportunity}
      />
    </>
  );
}
