import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CrmList } from './CrmList';
import { RadioChips } from '../../../components/RadioChips';
import { COMPANY_LIST } from '../../../entities/companies/companyList';
import { CompanyRow } from '../../../entities/companies/CompanyRow';
import { useRecordList } from '../../../entities/records/useRecordList';
import { selectRecords } from '../../../sync/overlay';
import { groupByInitial } from '../groupByInitial';

function renderCompany({ item }) {
  return <CompanyRow company={item} />;
}

export function CompanyList({ search }) {
  const { t } = useTranslation();
  const [isActive, setIsActive] = useState(true);
  const filter = useCallback(company => company.active === isActive, [isActive]);
  const list = useRecordList(COMPANY_LIST, {
    query: search.query,
    filter,
    params: { active: isActive },
  });
  const sections = useMemo(() => groupByInitial(list.records), [list.records]);
  const hasCompanies = useSelector(state => selectRecords(state, 'company').length > 0);

  const header = (hasCompanies || !isActive) && (
    <RadioChips
      label={t('crm.segment.companies')}
      options={[
        { value: true, label: t('crm.company.active') },
        { value: false, label: t('crm.company.archived') },
      ]}
      value={isActive}
      onChange={setIsActive}
      isWrapping
    />
  );

  return (
    <CrmList
      entity="company"
      icon="business-outline"
      formRouteName="CompanyForm"
      list={list}
      search={search}
      header={header}
      sections={sections}
      renderItem={renderCompany}
      emptyMessage={!isActive && t('crm.company.noArchived')}
    />
  );
}
