import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/layout/Screen';
import { SearchHeader } from '../components/SearchHeader';
import { SearchResults } from '../components/SearchResults';
import { SearchStart } from '../components/SearchStart';
import { useSearch } from '../hooks/useSearch';

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useSearch(query);

  return (
    <Screen>
      <SearchHeader
        value={query}
        onChangeText={setQuery}
        placeholder={t('search.placeholder')}
        autoFocus
      />
      {search.searchText === '' ? <SearchStart /> : <SearchResults search={search} />}
    </Screen>
  );
}
