import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTaxId } from './describeTaxId';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/list/ListRow';
import { PendingBadge } from '../../components/PendingBadge';
import { formatPhone } from '../contacts/formatPhone';

export const CompanyRow = memo(function CompanyRow({ company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, address, phone, isPending } = company;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={address ?? describeTaxId(t, company) ?? formatPhone(phone)}
      trailing={isPending && <PendingBadge />}
      onPress={() => navigation.navigate('CompanyDetail', { id })}
    />
  );
});
