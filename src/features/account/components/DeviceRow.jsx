import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { TextLink } from '../../../components/TextLink';
import { useFormatters } from '../../../i18n/useFormatters';

/** @param {{ device: import('../../../api/schema').DeviceSession, onSignOut?: (name: string) => void }} props */
export function DeviceRow({ device, onSignOut }) {
  const { t } = useTranslation();
  const { formatShortDate, formatRelativeDateTime } = useFormatters();
  const name = device.deviceName ?? t('account.devices.unnamed');
  const lastUse = t('account.devices.lastUsed', {
    time: formatRelativeDateTime(device.lastUsedAt),
  });

  return (
    <ListRow
      leading={
        <IconTile icon="phone-portrait-outline" tone={device.isCurrent ? 'success' : 'info'} />
      }
      title={name}
      subtitle={device.isCurrent ? t('account.devices.inUse') : lastUse}
      detail={t('account.devices.signedIn', { date: formatShortDate(device.signedInAt) })}
      action={
        onSignOut && (
          <TextLink
            label={t('account.devices.signOut')}
            accessibilityLabel={t('account.devices.signOutDevice', { name })}
            color="danger"
            onPress={() => onSignOut(name)}
          />
        )
      }
    />
  );
}
