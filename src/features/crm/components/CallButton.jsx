import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useContactLinks } from '../hooks/useContactLinks';

export function CallButton({ contact }) {
  const { t } = useTranslation();
  const { callPhone } = useContactLinks();
  return (
    <IconButton
      icon="call-outline"
      color="accent"
      label={t('crm.link.callName', { name: contact.name })}
      onPress={() => callPhone(contact.phone)}
      isPlain
    />
  );
}
