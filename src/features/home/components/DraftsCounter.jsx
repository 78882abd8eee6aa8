import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CounterTile } from '../../../components/CounterTile';
import { CLAIM_APPEARANCE } from '../../../entities/claims/claimAppearance';
import { selectDraftClaims } from '../../../entities/claims/claimSelectors';

export function DraftsCounter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftCount = useSelector(state => selectDraftClaims(state).length);

  return (
    <CounterTile
      label={t('home.counter.drafts')}
      count={draftCount}
      {...CLAIM_APPEARANCE}
      onPress={() => navigation.navigate('Expenses', { view: 'drafts' })}
    />
  );
}
