import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HeroCard } from '../../../components/HeroCard';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { selectActiveUsers } from '../../../entities/users/selectActiveUsers';

export function OrganisationHero() {
  const { t } = useTranslation();
  const { name, workspace } = useOrganisation();
  const userCount = useSelector(selectActiveUsers).length;

  return (
    <HeroCard
      overline={t('admin.organisation.overline')}
      title={name}
      columns={[
        { label: t('admin.organisation.workspace'), value: workspace },
        { label: t('admin.organisation.userCount'), value: String(userCount) },
      ]}
    />
  );
}
