import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';

/** For a file that the app cannot show. `message` replaces the general explanation. */
export function ShareOnlyFile({ isBroken, message, onShare }) {
  const { t } = useTranslation();
  const reason = isBroken ? 'broken' : 'noPreview';
  return (
    <ScrollContent>
      <EmptyState
        icon={isBroken ? 'alert' : 'attach'}
        tone={isBroken ? 'danger' : 'accent'}
        title={t(`attachments.viewer.${reason}.title`)}
        message={message ?? t(`attachments.viewer.${reason}.message`)}
        action={{ label: t('attachments.viewer.share'), icon: 'share-outline', onPress: onShare }}
      />
    </ScrollContent>
  );
}
