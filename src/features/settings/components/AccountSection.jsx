import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SESSIONS_PATH } from '../../../api/resourcePaths';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { useServerPages } from '../../../entities/records/useServerPages';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Both of its screens can sign devices out, so the count loads again on return.
  const { pages } = useServerPages(SESSIONS_PATH, { isEnabled: useIsFocused() });

  return (
    <>
      <SectionHeader title={t('account.title')} />
      <RowGroup>
        <DetailRow
          icon="key-outline"
          label={t('account.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <DetailRow
          icon="phone-portrait-outline"
          label={t('account.devices.title')}
          value={pages[0]?.items.length}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
    </>
  );
}
