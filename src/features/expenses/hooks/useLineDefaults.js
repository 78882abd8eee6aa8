import { findMileageCategory } from '@parafa/domain/mileageCategory';
import { useSelector } from 'react-redux';

import { useCategoryList, useRateList } from './useCatalogue';
import { selectOwnClaims } from '../../../entities/claims/claimSelectors';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useToday } from '../../../entities/records/useToday';
import { findLastLine, getDefaultValues } from '../lineFormValues';

/** What a new line starts with: the choices of the user's last line, from `claim` if it has one. */
export function useLineDefaults(claim) {
  const { currency } = useOrganisation();
  const today = useToday();
  const { records: categories } = useCategoryList();
  const { records: rates } = useRateList();
  const ownClaims = useSelector(selectOwnClaims);
  const claims = claim ? [claim, ...ownClaims] : ownClaims;

  function findLastCategoryId(kind) {
    const categoryId = findLastLine(claims, line => line.kind === kind)?.categoryId;
    const lastCategory = categories.find(category => category.id === categoryId && category.active);
    const fallbackCategory = kind === 'mileage' ? findMileageCategory(categories) : undefined;
    return (lastCategory ?? fallbackCategory)?.id ?? null;
  }

  const lastPurchase = findLastLine(claims, line => line.kind === 'purchase');
  const lastRateId = findLastLine(claims, line => line.kind === 'mileage')?.mileageRateId;
  const values = getDefaultValues({
    today,
    currency,
    categoryId: findLastCategoryId('purchase'),
    paymentMethod: lastPurchase?.paymentMethod ?? 'private_card',
    vehicle: rates.find(rate => rate.id === lastRateId)?.vehicle ?? null,
  });
  return { values, findLastCategoryId };
}
