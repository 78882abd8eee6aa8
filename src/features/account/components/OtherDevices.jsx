import { useTranslation } from 'react-i18next';

import { DeviceRow } from './DeviceRow';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useDeviceSignOut } from '../hooks/useDeviceSignOut';

export function OtherDevices({ devices, onSignedOut }) {
  const { t } = useTranslation();
  const { signOutDevice, signOutOthers, isSending, errorMessage } = useDeviceSignOut(onSignedOut);

  if (devices.length === 0) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon="shield-checkmark-outline" tone="neutral" />}
          title={t('account.devices.none.title')}
          subtitle={t('account.devices.none.message')}
        />
      </RowGroup>
    );
  }
  return (
    <>
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      <RowGroup>
        {devices.map(device => (
          <DeviceRow
            key={device.id}
            device={device}
            onSignOut={name => signOutDevice(device.id, name)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="muted">
        {t('account.devices.hint')}
      </Text>
      {devices.length > 1 && (
        <Button
          label={t('account.devices.signOutOthers')}
          variant="dangerOutline"
          isBusy={isSending}
          onPress={signOutOthers}
        />
      )}
    </>
  );
}
