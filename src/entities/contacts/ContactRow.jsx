import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { formatPhone } from './formatPhone';
import { Avatar } from '../../components/Avatar';
import { joinParts } from '../../components/joinParts';
import { ListRow } from '../../components/list/ListRow';
import { PendingBadge } from '../../components/PendingBadge';

/** `action` is a control beside the row. */
export const ContactRow = memo(function ContactRow({ contact, isCompanyShown = true, action }) {
  const navigation = useNavigation();
  const { id, name, role, companyName, phone, email, isPending } = contact;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinParts([role, isCompanyShown && companyName])}
      detail={formatPhone(phone) ?? email}
      badge={isPending && <PendingBadge />}
      action={action}
      onPress={() => navigation.navigate('ContactDetail', { id })}
    />
  );
});
