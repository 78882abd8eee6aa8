import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPANY_LIST } from './companyList';
import { describeTaxId } from './describeTaxId';
import { NewCompanySheet } from './NewCompanySheet';
import { Avatar } from '../../components/Avatar';
import { PendingBadge } from '../../components/PendingBadge';
import { SearchSheet } from '../../components/sheet/SearchSheet';
import { usePlatform } from '../../platform/PlatformContext';
import { useRecordList } from '../records/useRecordList';

const isActive = company => company.active;

function getCompanyRow(t, { name, taxId, address, isPending }) {
  return {
    leading: <Avatar name={name} />,
    title: name,
    subtitle: describeTaxId(t, { taxId }),
    detail: address,
    badge: isPending && <PendingBadge />,
  };
}

/** Picks an active company, or creates one. `onSelect` gets at least its `id`. */
export function CompanySheet({ onSelect, ...sheetProps }) {
  const { t } = useTranslation();
  const { crypto } = usePlatform();
  const [query, setQuery] = useState('');
  const [creation, setCreation] = useState(null);
  const list = useRecordList(COMPANY_LIST, {
    query,
    filter: isActive,
    params: sheetProps.isOpen ? { active: true } : null,
  });

  function startCreation() {
    setCreation({ isOpen: true, draft: { id: crypto.generateId(), name: query.trim() } });
  }

  return (
    <>
      <SearchSheet
        {...sheetProps}

        onSelect={onSelect}
        query={query}
        onQueryChange={setQuery}
        placeholder={t('companies.searchPlaceholder')}
        items={list.records}
        getRow={company => getCompanyRow(t, company)}
        onEndReached={list.loadMore}
        isLoadingMore={list.isLoadingMore}
        createAction={{ label: t('companies.add'), onPress: startCreation }}
        emptyMessage={t('companies.empty')}
      />
      {creation && (
        <NewCompanySheet
          {...creation}
          onClose={() => setCreation({ ...creation, isOpen: false })}
          onCreated={id => onSelect({ id })}
        />
      )}
    </>
  );
}
