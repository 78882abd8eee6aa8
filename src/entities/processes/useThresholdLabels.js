import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useOrganisation } from '../organisations/useOrganisation';

/** Each function takes a step, and returns null unless it has a `minAmount`. */
export function useThresholdLabels() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency } = useOrganisation();
  const describeStep = (key, { minAmount }) =>
    minAmount ? t(`workflow.threshold.${key}`, { amount: formatMoney(minAmount, currency) }) : null;

  return {
    describeThreshold: step => describeStep('from', step),
    describeSkip: step => describeStep('skipped', step),
    describeUncomparedAmount: step => describeStep('notCompared', step),
  };
}
