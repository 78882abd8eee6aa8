import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ExportButton } from '../../../entities/exports/ExportButton';
import { CompanyList } from '../components/CompanyList';
import { ContactList } from '../components/ContactList';
import { OpportunityList } from '../components/OpportunityList';

const SEGMENT_LISTS = {
  companies: CompanyList,
  contacts: ContactList,
  opportunities: OpportunityList,
};

export function CrmScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('companies');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [query, setQuery] = useState('');
  // A search also changes a list's filter and header, which must switch together with its rows.
  const deferredQuery = useDeferredValue(query.trim());
  const SegmentList = SEGMENT_LISTS[segment];
  const options = Object.keys(SEGMENT_LISTS).map(value => ({
    value,
    label: t(`crm.segment.${value}`),
  }));

  function toggleSearch() {
    setQuery('');
    setIsSearchOpen(!isSearchOpen);
  }

  const headerButtons = (
    <>
      {segment !== 'opportunities' && <ExportButton key={segment} kind={segment} />}
      <IconButton
        icon={isSearchOpen ? 'close' : 'search-outline'}
        label={t(isSearchOpen ? 'crm.closeSearch' : 'crm.openSearch')}
        onPress={toggleSearch}
      />
    </>
  );

  return (
    <Screen>
      <TabHeader title={t('navigation.crm')} actions={headerButtons} />
      <View className="gap-3 px-4 pb-3">
        <SegmentedControl options={options} value={segment} onChange={setSegment} />
        {isSearchOpen && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t(`crm.searchPlaceholder.${segment}`)}
            autoFocus
          />
        )}
      </View>
      <SegmentList search={{ query: deferredQuery, clearQuery: () => setQuery('') }} />
    </Screen>
  );
}
