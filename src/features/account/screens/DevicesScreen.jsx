import { useTranslation } from 'react-i18next';

import { SESSIONS_PATH } from '../../../api/resourcePaths';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { StackHeader } from '../../../components/layout/StackHeader';
import { RowGroup } from '../../../components/list/RowGroup';
import { OnlineListStatus } from '../../../entities/records/OnlineListStatus';
import { useOnlineList } from '../../../entities/records/useOnlineList';
import { DeviceRow } from '../components/DeviceRow';
import { OtherDevices } from '../components/OtherDevices';

export function DevicesScreen() {
  const { t } = useTranslation();
  const list = useOnlineList(SESSIONS_PATH);
  const [currentDevice, ...otherDevices] = list.items ?? [];

  return (
    <Screen>
      <StackHeader title={t('account.devices.title')} />
      <ScrollContent onRefresh={async () => list.reload()}>
        <OnlineListStatus list={list} offlineMessage={t('account.devices.offline')} />
        {currentDevice && (
          <>
            <SectionHeader title={t('account.devices.current')} />
            <RowGroup>
              <DeviceRow device={currentDevice} />
            </RowGroup>
            <SectionHeader title={t('account.devices.others')} />
            <OtherDevices devices={otherDevices} onSignedOut={list.reload} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
