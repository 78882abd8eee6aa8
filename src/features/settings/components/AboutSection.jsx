import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components/layout/SectionHeader';
import { DetailRow } from '../../../components/list/DetailRow';
import { RowGroup } from '../../../components/list/RowGroup';
import { usePlatform } from '../../../platform/PlatformContext';
import { useSession } from '../../../session/SessionContext';

export function AboutSection() {
  const { t } = useTranslation();
  const { config } = usePlatform();
  const { workspace, baseUrl } = useSession();
  const serverAddress = baseUrl.replace(/^https?:\/\//, '');

  return (
    <>
      <SectionHeader title={t('settings.about.title')} />
      <RowGroup>
        <DetailRow
          icon="business-outline"
          label={t('settings.about.workspace')}
          value={workspace}
        />
        <DetailRow icon="server-outline" label={t('settings.about.server')} value={serverAddress} />
        <DetailRow
          icon="information-circle-outline"
          label={t('settings.about.version')}
          value={config.appVersion}
        />
      </RowGroup>
    </>
  );
}
