import { useTranslation } from 'react-i18next';

import { SESSIONS_PATH } from '../../../api/resourcePaths';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { StackHeader } from '../../../components/layout/StackHeader';
import { RowGroup } from '../../../components/list/RowGroup';
import { ServerPagesStatus } from '../../../entities/records/ServerPagesStatus';
import { useServerPages } from '../../../entities/records/useServerPages';
import { DeviceRow } from '../components/DeviceRow';
import { OtherDevices } from '../components/OtherDevices';

export function DevicesScreen() {
  const { t } = useTranslation();
  const request = useServerPages(SESSIONS_PATH);
  const [currentDevice, ...otherDevices] = request.pages.flatMap(page => page.items);

  return (
    <Screen>
      <StackHeader title={t('account.devices.title')} />
      <ScrollContent onRefresh={request.reload}>
        <ServerPagesStatus request={request} offlineMessage={t('account.devices.offline')} />
        {currentDevice && (
          <>
            <SectionHeader title={t('account.devices.current')} />
            <RowGroup>
              <DeviceRow device={currentDevice} />
            </RowGroup>
            <SectionHeader title={t('account.devices.others')} />
            <OtherDevices devices={otherDevices} onSignedOut={request.reload} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
