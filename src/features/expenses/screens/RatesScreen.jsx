import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { Notice } from '../../../components/Notice';
import { PendingBadge } from '../../../components/PendingBadge';
import { useOrganisation } from '../../../entities/organisations/useOrganisation';
import { useToday } from '../../../entities/records/useToday';
import { useFormatters } from '../../../i18n/useFormatters';
import { CatalogueList } from '../components/CatalogueList';
import { groupRates } from '../groupRates';
import { useRateList } from '../hooks/useCatalogue';

function RateRow({ rate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatFactor } = useFormatters();
  const { id, ratePerKm, currency, validFrom } = rate;
  return (
    <ListRow
      leading={<IconTile icon="speedometer-outline" tone={rate.active ? 'info' : 'neutral'} />}
      title={rate.vehicle}
      subtitle={t('expenses.line.ratePerKm', { rate: formatFactor(ratePerKm), currency })}
      detail={t('expenses.rates.from', { date: formatDate(validFrom) })}
      badge={rate.isPending && <PendingBadge />}
      hasChevron
      onPress={() => navigation.navigate('MileageRateForm', { id })}
    />
  );
}

function RatesNotice({ sections, currency }) {
  const { t } = useTranslation();
  if (sections.find(section => section.key === 'current').items.length === 0) {
    return <Notice tone="warning" message={t('expenses.rates.empty.message', { currency })} />;
  }
  if (currency !== 'PLN') return null;
  return (
    <Notice title={t('expenses.rates.checkTitle')} message={t('expenses.rates.checkMessage')} />
  );
}

function renderRate({ item }) {
  return <RateRow rate={item} />;
}

export function RatesScreen({ navigation }) {
  const { t } = useTranslation();
  const { currency } = useOrganisation();
  const list = useRateList();
  const sections = groupRates(list.records, { date: useToday(), currency });

  return (
    <CatalogueList
      title={t('expenses.rates.title')}
      list={list}
      header={list.records.length > 0 && <RatesNotice sections={sections} currency={currency} />}
      sections={sections.map(section => ({
        ...section,
        title: t(`expenses.rates.section.${section.key}`),
      }))}
      renderItem={renderRate}
      emptyState={{
        icon: 'car-outline',
        title: t('expenses.rates.empty.title'),
        message: t('expenses.rates.empty.message', { currency }),
      }}
      addAction={{
        label: t('expenses.rates.add'),
        onPress: () => navigation.navigate('MileageRateForm'),
      }}
    />
  );
}
