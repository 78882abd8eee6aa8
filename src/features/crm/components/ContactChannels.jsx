import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallQuickAction } from './CallQuickAction';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { QuickAction, QuickActionRow } from '../../../components/QuickAction';
import { useContactLinks } from '../hooks/useContactLinks';

export function ContactChannels({ contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone, writeEmail } = useContactLinks();
  const { id: contactId, companyId, companyName, phone, email } = contact;

  return (
    <>
      <QuickActionRow>
        {phone !== null && <CallQuickAction phone={phone} />}
        {email !== null && (
          <QuickAction
            label={t('crm.link.write')}
            icon="mail-outline"
            onPress={() => writeEmail(email)}
          />
        )}
        <QuickAction
          label={t('crm.activity.logCall')}
          icon="chatbubble-outline"
          onPress={() => navigation.navigate('ActivityForm', { companyId, contactId })}
        />
      </QuickActionRow>
      <RowGroup>
        <DetailRow
          label={t('crm.field.company')}
          value={companyName}
          onPress={() => navigation.navigate('CompanyDetail', { id: companyId })}
        />
        {phone !== null && (
          <DetailRow label={t('crm.field.phone')} value={phone} onPress={() => callPhone(phone)} />
        )}
        {email !== null && (
          <DetailRow label={t('crm.field.email')} value={email} onPress={() => writeEmail(email)} />
        )}
      </RowGroup>
    </>
  );
}
